/** Returns a daily 08:00 reminder of the profile `self` that began in 2026 and has no end. */
export const buildTestReminder = (fields = {}) => ({
  id: 'metformin',
  userId: 'owner',
  profileId: 'self',
  label: 'Metformin 500 mg',
  productId: null,
  form: null,
  dose: '1 tablet',
  foodTiming: 'after',
  times: ['08:00'],
  days: [0, 1, 2, 3, 4, 5, 6],
  startDate: '2026-01-01',
  endDate: null,
  supply: null,
  active: true,
  activeSince: 0,
  pastSchedules: [],
  ...fields,
});

/** Returns the epoch milliseconds of 'YYYY-MM-DD HH:mm' in the device's time zone. */
export const parseLocalTime = text => new Date(text.replace(' ', 'T')).getTime();

/** Returns dose logs keyed by id, from `{ 'YYYY-MM-DD HH:mm': status or fields }`. */
export const buildTestDoseLogs = (answersByTime, reminderId = 'metformin') =>
  Object.fromEntries(
    Object.entries(answersByTime).map(([localTime, answer]) => {
      const [date, time] = localTime.split(' ');
      const id = `${reminderId}_${date}_${time.replace(':', '')}`;
      const fields = typeof answer === 'string' ? { status: answer } : answer;
      return [id, { id, reminderId, date, time, snoozedUntil: null, ...fields }];
    })
  );
