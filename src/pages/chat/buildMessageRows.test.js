import { buildMessageRows } from './buildMessageRows.js';

const buildTestMessage = (id, fields) => ({ id, sentAt: 0, readAt: null, ...fields });

const getInstant = text => Date.parse(`${text}:00+05:30`);

test('shows a message that is in flight once, as queued', () => {
  const rows = buildMessageRows(
    [buildTestMessage('a', { entryId: 'entry' })],
    [buildTestMessage('a')]
  );

  expect(rows).toMatchObject([{ id: 'a', deliveryState: 'queued' }]);
});

test('distinguishes refused, sent and read messages', () => {
  const rows = buildMessageRows(
    [buildTestMessage('a', { entryId: 'entry', refusalReason: 'permission_denied' })],
    [buildTestMessage('b'), buildTestMessage('c', { readAt: 1 })]
  );

  expect(rows.map(row => row.deliveryState)).toEqual(['refused', 'sent', 'read']);
});

test("starts a day at Kolkata's midnight", () => {
  const times = ['2027-01-11T00:10', '2027-01-11T00:05', '2027-01-10T23:55'];

  const rows = buildMessageRows(
    [],
    times.map(time => buildTestMessage(time, { sentAt: getInstant(time) }))
  );

  expect(rows.map(row => row.date)).toEqual([null, '2027-01-11', '2027-01-10']);
});
