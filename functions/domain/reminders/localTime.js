// Reminders follow the device's time zone. These run in loops over a year of days, so they use
// Date directly rather than moment's parser.

const padNumber = number => String(number).padStart(2, '0');

/** Returns `{ date, weekday }` of the device's day that is `dayOffset` days after `instant`. */
export const getLocalDay = (instant, dayOffset = 0) => {
  const origin = new Date(instant);
  const noon = new Date(origin.getFullYear(), origin.getMonth(), origin.getDate() + dayOffset, 12);
  return {
    date: `${noon.getFullYear()}-${padNumber(noon.getMonth() + 1)}-${padNumber(noon.getDate())}`,
    weekday: noon.getDay(),
  };
};

export const getLocalDate = (instant, dayOffset = 0) => getLocalDay(instant, dayOffset).date;

/** Returns the device's time of day at `instant` as HH:mm. */
export const getLocalTime = instant => {
  const localDate = new Date(instant);
  return `${padNumber(localDate.getHours())}:${padNumber(localDate.getMinutes())}`;
};

/** Returns the epoch milliseconds of `date` (YYYY-MM-DD) at `time` (HH:mm) on the device. */
export const getLocalInstant = (date, time = '00:00') => {
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hour, minute).getTime();
};

/** Returns `dayCount` consecutive days, starting with the day of `instant`. */
export const listLocalDays = (instant, dayCount) =>
  Array.from({ length: dayCount }, (_, dayOffset) => getLocalDay(instant, dayOffset));
