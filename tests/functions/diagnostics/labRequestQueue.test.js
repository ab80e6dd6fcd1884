import { createTestFile } from '../../support/createTestRecord.js';
import { setUpLab } from '../../support/setUpLab.js';

const { server, users, requestVisit, getRequest } = setUpLab();
const { services } = server;

const callAsOperator = (name, data) =>
  server.call(users.operator, name, { requestId: 'request', ...data });

const scheduleRequest = fields =>
  callAsOperator('scheduleLabRequest', {
    expectedStatus: 'requested',
    date: '2027-01-11',
    time: '09:30',
    ...fields,
  });

const attachReport = async () => {
  const fileId = await createTestFile({ userId: users.operator.id }, services);
  return callAsOperator('attachLabReport', { fileIds: [fileId] });
};

const listReasons = outcomes => outcomes.map(({ reason }) => reason?.reason).sort();

beforeEach(() => requestVisit());

test('schedules a request', async () => {
  await scheduleRequest({ date: '2027-01-12' });

  expect(await getRequest()).toMatchObject({
    status: 'scheduled',
    date: '2027-01-12',
    time: '09:30',
  });
});

test('sends the visit time by SMS without the name of the test', async () => {
  await scheduleRequest();

  const [{ text }] = services.smsGateway.sentMessages;
  expect(text).toContain('11/01/2027, 9:30 am');
  expect(text).not.toMatch(/lipid/i);
});

test('gives one transition when two operators schedule at once', async () => {
  const outcomes = await Promise.allSettled([
    scheduleRequest(),
    scheduleRequest({ time: '11:00' }),
  ]);

  expect(listReasons(outcomes)).toEqual(['lab_request_changed', undefined]);
});

test('refuses to schedule a past date', async () => {
  await expect(scheduleRequest({ date: '2027-01-10' })).rejects.toMatchObject({
    reason: 'lab_date_past',
  });
});

test('refuses to complete a request before its date', async () => {
  await scheduleRequest({ date: '2027-01-12' });

  await expect(callAsOperator('completeLabRequest')).rejects.toMatchObject({
    reason: 'lab_request_changed',
  });
});

test('cancels a request with a reason', async () => {
  await callAsOperator('declineLabRequest', { reason: 'The lab is closed for repairs' });

  expect(await getRequest()).toMatchObject({
    status: 'cancelled',
    cancellationReason: 'The lab is closed for repairs',
  });
});

test('refuses a report before the test is done', async () => {
  await expect(attachReport()).rejects.toMatchObject({ reason: 'lab_request_changed' });
});

describe('a request that is done', () => {
  beforeEach(async () => {
    await scheduleRequest();
    await callAsOperator('completeLabRequest');
  });

  test("adds its report to the patient's records", async () => {
    await attachReport();

    const { reportRecordId } = await getRequest();
    expect(await server.getDocument(`records/${reportRecordId}`)).toMatchObject({
      userId: 'patient-id',
      type: 'report',
      title: 'Lipid profile',
      source: 'lab',
    });
  });

  test('tells the patient that the report is ready', async () => {
    await attachReport();

    expect(services.pushGateway.sentNotifications.at(-1)).toMatchObject({
      userId: 'patient-id',
      type: 'labReportReady',
    });
  });

  test('keeps the pages of one report when two operators attach at once', async () => {
    await Promise.allSettled([attachReport(), attachReport()]);

    const records = await server.listDocuments('records');
    const files = await server.listDocuments('files');
    const patientFileIds = files.filter(file => file.userId === 'patient-id').map(file => file.id);
    expect(records.map(record => record.fileIds)).toEqual([patientFileIds]);
  });

  test("files the report of a deleted profile under the patient's name", async () => {
    await server.updateDocument('labRequests/request', { profileId: 'deleted' });

    await attachReport();

    expect(await server.listDocuments('records')).toMatchObject([
      { profileId: 'patient-id_self', title: 'Rina Das: Lipid profile' },
    ]);
  });

  test('has an audit event for each action', async () => {
    await attachReport();

    const events = await server.listDocuments('auditEvents');
    const requestEvents = events.filter(event => event.subjectUserId === 'patient-id');
    expect(requestEvents.map(event => event.action).sort()).toEqual([
      'attach_lab_report',
      'complete_lab_request',
      'schedule_lab_request',
    ]);
  });
});
