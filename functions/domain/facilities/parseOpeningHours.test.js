import { parseOpeningHours } from './parseOpeningHours.js';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 0];
const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];

const buildPeriod = (weekdays, opensAt, closesAt) => ({ weekdays, opensAt, closesAt });

test.each(['24x7', '24/7', '24 Hours', 'Open 24 hrs', '২৪x৭'])('reads %s as always open', text => {
  expect(parseOpeningHours(text)).toEqual({ open24h: true, hours: [] });
});

test('reads empty text as unknown hours', () => {
  expect(parseOpeningHours(' ')).toEqual({ open24h: false, hours: [] });
});

test.each([
  ['08:00-20:00', [buildPeriod(EVERY_DAY, '08:00', '20:00')]],
  ['Daily 8 p.m. to 6.30 a.m.', [buildPeriod(EVERY_DAY, '20:00', '06:30')]],
  ['Fri – Mon: 12pm–12am', [buildPeriod([5, 6, 0, 1], '12:00', '00:00')]],
  ['Tuesday, Thursday 20:00-06:00', [buildPeriod([2, 4], '20:00', '06:00')]],
  ['9am-5pm; Sunday closed', [buildPeriod(MONDAY_TO_SATURDAY, '09:00', '17:00')]],
  ['Sat 24 hours', [buildPeriod([6], '00:00', '00:00')]],
  [
    'Mon-Sat 8am-1pm, 5pm-9pm; Sun 08:00-12:00',
    [
      buildPeriod(MONDAY_TO_SATURDAY, '08:00', '13:00'),
      buildPeriod(MONDAY_TO_SATURDAY, '17:00', '21:00'),
      buildPeriod([0], '08:00', '12:00'),
    ],
  ],
])('reads %s', (text, hours) => {
  expect(parseOpeningHours(text)).toEqual({ open24h: false, hours });
});

test.each(['9-5', '4-8 pm', '25:00-26:00', 'on call', 'Mon-Fri', '9am-5pm Mon-Fri', 'closed', ';'])(
  'refuses the ambiguous or unreadable text "%s"',
  text => {
    expect(parseOpeningHours(text)).toBeNull();
  }
);
