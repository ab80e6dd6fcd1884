import { DOCTOR, OPERATOR, PARTICIPANTS, PATIENT, setUpChat } from '../../support/setUpChat.js';

const chat = setUpChat();

const reportChat = async (reason = 'Rude') => {
  await chat.call(DOCTOR, 'reportChat', { ...PARTICIPANTS, reason });
  return (await chat.listDocuments('abuseReports'))[0];
};

const resolveReport = (report, resolution, user = OPERATOR) =>
  chat.call(user, 'resolveAbuseReport', { reportId: report.id, resolution });

beforeEach(() => chat.sendMessage(PATIENT, '1'));

test("a report quotes only the other side's last five messages, oldest first", async () => {
  for (const body of ['2', '3', '4', '5', '6']) await chat.storeMessage(PATIENT, body);
  await chat.storeMessage(DOCTOR, 'Please stop');

  expect(await reportChat()).toMatchObject({ reportedName: 'Rina Das', excerpt: '2\n3\n4\n5\n6' });
});

test('a second report replaces the open one', async () => {
  await reportChat('Rude');
  await reportChat('Threatening');

  expect(await chat.listDocuments('abuseReports')).toMatchObject([{ reason: 'Threatening' }]);
});

test('dismissing a report resolves it and records an audit event', async () => {
  await resolveReport(await reportChat(), 'dismissed');

  expect(await chat.listDocuments('abuseReports')).toMatchObject([{ status: 'resolved' }]);
  expect(await chat.listDocuments('auditEvents')).toMatchObject([
    { action: 'resolve_abuse_report' },
  ]);
});

test("blocking sets the reporter's block", async () => {
  await resolveReport(await reportChat(), 'blocked');

  expect((await chat.getThread()).blockedBy).toEqual({ patient: false, doctor: true });
});

test('two concurrent resolutions give one transition', async () => {
  const report = await reportChat();

  await Promise.allSettled([resolveReport(report, 'blocked'), resolveReport(report, 'dismissed')]);

  expect(await chat.listDocuments('auditEvents')).toHaveLength(1);
});

test('a review report cannot be resolved by blocking', async () => {
  await chat.writeDocuments({ 'abuseReports/review': { kind: 'review', status: 'open' } });

  await expect(resolveReport({ id: 'review' }, 'blocked')).rejects.toMatchObject({
    reason: 'invalid_argument',
  });
});

test.each([PATIENT, DOCTOR])('a $role cannot resolve a report', async user => {
  await expect(resolveReport(await reportChat(), 'dismissed', user)).rejects.toMatchObject({
    reason: 'permission_denied',
  });
});
