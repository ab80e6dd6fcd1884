import {
  buildTestDoseLogs,
  buildTestReminder,
  parseLocalTime,
} from '../../../tests/support/buildTestReminder.js';
import { calculateRefillQuantity, estimateSupply } from './supply.js';

const countedAt = parseLocalTime('2027-01-11 07:00');
const supply = { tabletCount: 10, tabletsPerDose: 1, countedAt };
const now = parseLocalTime('2027-01-13 12:00');

test('subtracts every dose since the count, answered or not', () => {
  expect(estimateSupply(buildTestReminder({ supply }), {}, now)).toEqual({
    tabletsLeft: 7,
    runOutAt: parseLocalTime('2027-01-21 08:00'),
  });
});

test('does not subtract a skipped dose', () => {
  const doseLogs = buildTestDoseLogs({ '2027-01-12 08:00': 'skipped' });

  expect(estimateSupply(buildTestReminder({ supply }), doseLogs, now).tabletsLeft).toBe(8);
});

test('subtracts half tablets', () => {
  const reminder = buildTestReminder({ supply: { ...supply, tabletsPerDose: 0.5 } });

  expect(estimateSupply(reminder, {}, now).tabletsLeft).toBe(8.5);
});

test('stops at zero', () => {
  const laterTime = parseLocalTime('2027-06-01 12:00');

  expect(estimateSupply(buildTestReminder({ supply }), {}, laterTime).tabletsLeft).toBe(0);
});

test('does not run out when the course ends first', () => {
  const reminder = buildTestReminder({ supply, endDate: '2027-01-20' });

  expect(estimateSupply(reminder, {}, now).runOutAt).toBeNull();
});

test('refills whole packs for 30 days', () => {
  const reminder = buildTestReminder({ supply, times: ['08:00', '20:00'] });

  expect(calculateRefillQuantity(reminder, 14, now)).toBe(5);
});

test('refills only to the end of a course', () => {
  const reminder = buildTestReminder({ supply, endDate: '2027-01-20' });

  expect(calculateRefillQuantity(reminder, 10, now)).toBe(1);
});
