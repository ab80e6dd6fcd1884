import { getLogSyncDate } from './getLogSyncDate.js';

const getNoon = date => new Date(`${date}T12:00:00`).getTime();

const NOW = getNoon('2027-01-12');

test('a new phone reads 30 days', () => {
  expect(getLogSyncDate(null, NOW)).toBe('2026-12-13');
});

test('a later launch reads from two days before the last read', () => {
  expect(getLogSyncDate(getNoon('2027-01-10'), NOW)).toBe('2027-01-08');
});

test('the first launch of a week reads 30 days', () => {
  expect(getLogSyncDate(getNoon('2027-01-06'), NOW)).toBe('2026-12-13');
});
