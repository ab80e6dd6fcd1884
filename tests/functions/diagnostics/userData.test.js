import { diagnosticsArea } from '../../../functions/src/diagnostics/area.js';
import { HOME_COLLECTION, setUpLab } from '../../support/setUpLab.js';

const { server, requestVisit, getRequest } = setUpLab();

beforeEach(async () => {
  await requestVisit(HOME_COLLECTION);
  await server.writeDocuments({ 'labRequests/other': { userId: 'other', status: 'requested' } });
});

test("exports only the user's lab requests", async () => {
  const { labRequests } = await diagnosticsArea.exportUserData('patient-id', server.services);

  expect(labRequests.map(({ id }) => id)).toEqual(['request']);
});

describe('account deletion', () => {
  beforeEach(() => diagnosticsArea.deleteUserData('patient-id', server.services));

  test('cancels an open request', async () => {
    expect((await getRequest()).status).toBe('cancelled');
  });

  test("removes the user's id, name, contacts and address", async () => {
    expect(JSON.stringify(await getRequest())).not.toMatch(/patient-id|Rina|\+9190|Dover|700019/);
  });

  test("leaves another user's request open", async () => {
    expect((await server.getDocument('labRequests/other')).status).toBe('requested');
  });
});
