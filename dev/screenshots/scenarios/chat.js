import { buildMessage } from '@kushal/domain/chat/threads.js';

import { CHAT_ROUTES } from '../../../src/routes/chat.js';
import { LOGINS } from '../../logins.js';
import { dispatchAction } from '../../preview/openPreview.js';
import { listQueryScenarios } from '../listQueryScenarios.js';
import { pressFirstButtons } from '../scenarioSteps.js';

const participants = { patientUserId: LOGINS.patient.id, doctorId: LOGINS.doctor.id };

/** Opening a chat marks it as read, which would change the seeded unread counts. */
const dropReadReceipts = page =>
  page.route('**/api', route =>
    route.request().postData()?.includes('markThreadRead') ? route.abort() : route.fallback()
  );

const chat = {
  route: CHAT_ROUTES.CHAT,
  params: participants,
  login: 'patient',
  setUp: dropReadReceipts,
};

/** Replaces a query's result in the page, for a state that the seeded documents do not have. */
const changeQueryResult = (page, endpointName, changes) =>
  page.evaluate(
    options => {
      const { store } = window.kushal;
      const [queryCacheKey, { data }] = Object.entries(store.getState().api.queries).find(([key]) =>
        key.startsWith(`${options.endpointName}(`)
      );
      const value = Array.isArray(data) ? options.changes : { ...data, ...options.changes };
      const patches = [{ op: 'replace', path: [], value }];
      store.dispatch({
        type: 'api/queries/queryResultPatched',
        payload: { queryCacheKey, patches },
      });
    },
    { endpointName, changes }
  );

const sendOffline = async page => {
  await page.context().setOffline(true);
  await page.getByLabel('Write a message').fill('Thank you, I will note it down.');
  await pressFirstButtons('Send')(page);
};

export const chatScenarios = [
  ...listQueryScenarios({
    route: CHAT_ROUTES.CHAT_THREADS,
    login: 'patient',
    empty: { login: 'newPatient' },
  }),
  ...listQueryScenarios({
    route: CHAT_ROUTES.DOCTOR_CHATS,
    login: 'doctor',
    empty: { prepare: page => changeQueryResult(page, 'watchThreads', []) },
  }),
  ...listQueryScenarios({
    ...chat,
    empty: { login: 'newPatient', params: { doctorId: LOGINS.doctor.id } },
  }),
  { ...chat, state: 'doctor', login: 'doctor' },
  { ...chat, state: 'queued', prepare: sendOffline },
  {
    ...chat,
    state: 'refused',
    login: 'newPatient',
    params: { doctorId: 'sample-doctor-suspended' },
    setUp: page =>
      dispatchAction(page, 'outbox/writeQueued', {
        id: 'entry',
        collectionName: 'messages',
        documentId: 'refused',
        fields: buildMessage({
          patientUserId: LOGINS.newPatient.id,
          doctorId: 'sample-doctor-suspended',
          senderId: LOGINS.newPatient.id,
          body: 'Are you at the clinic today?',
        }),
        queuedAt: Date.now(),
        refusalReason: 'permission_denied',
      }),
  },
  {
    ...chat,
    state: 'tooLong',
    prepare: page => page.getByLabel('Write a message').fill('My knee hurts. '.repeat(135)),
  },
  { ...chat, state: 'attachment', prepare: pressFirstButtons('Attach a record', /prescription/i) },
  { ...chat, state: 'menu', prepare: pressFirstButtons('Report or block') },
  { ...chat, state: 'report', prepare: pressFirstButtons('Report or block', 'Report this chat') },
  {
    ...chat,
    state: 'blocked',
    prepare: page => changeQueryResult(page, 'watchThread', { blockedBy: { patient: true } }),
  },
  ...listQueryScenarios({
    route: CHAT_ROUTES.ABUSE_REPORTS,
    login: 'operator',
    empty: { prepare: page => changeQueryResult(page, 'watchOpenAbuseReports', []) },
  }),
  {
    route: CHAT_ROUTES.ABUSE_REPORTS,
    login: 'operator',
    state: 'confirm',
    prepare: pressFirstButtons('Block chat'),
  },
];
