import fc from 'fast-check';

import { setUpLab } from '../../support/setUpLab.js';

const { server, users, requestVisit, getRequest } = setUpLab();

const VISIT = { date: '2027-01-11', time: '09:30' };

/** Each action's caller, callable and data, and the status that follows each status it accepts. */
const ACTIONS = {
  schedule: [
    'operator',
    'scheduleLabRequest',
    { ...VISIT, expectedStatus: 'requested' },
    { requested: 'scheduled' },
  ],
  reschedule: [
    'operator',
    'scheduleLabRequest',
    { ...VISIT, expectedStatus: 'scheduled' },
    { scheduled: 'scheduled' },
  ],
  complete: ['operator', 'completeLabRequest', {}, { scheduled: 'done' }],
  decline: [
    'operator',
    'declineLabRequest',
    { reason: 'Closed' },
    { requested: 'cancelled', scheduled: 'cancelled' },
  ],
  cancel: [
    'patient',
    'cancelLabRequest',
    {},
    { requested: 'cancelled', scheduled: 'cancelled', cancelled: 'cancelled' },
  ],
};

test('any sequence of actions follows the state table', async () => {
  const actionsArbitrary = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), {
    minLength: 3,
    maxLength: 5,
  });

  await fc.assert(
    fc.asyncProperty(actionsArbitrary, async actionNames => {
      await server.services.firestore.doc('labRequests/request').delete();
      await requestVisit();
      let expectedStatus = 'requested';

      for (const actionName of actionNames) {
        const [role, name, data, nextStatuses] = ACTIONS[actionName];
        const result = await server
          .call(users[role], name, { requestId: 'request', ...data })
          .catch(error => error);

        expect(result.reason).toBe(
          nextStatuses[expectedStatus] ? undefined : 'lab_request_changed'
        );
        expectedStatus = nextStatuses[expectedStatus] ?? expectedStatus;
        expect((await getRequest()).status).toBe(expectedStatus);
      }
    }),
    { numRuns: 20 }
  );
});
