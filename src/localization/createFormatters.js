import {
  addDays,
  getKolkataDate,
  getWeekday,
  MINUTE_MS,
  TIME_FORMAT,
  toKolkataMoment,
} from '@kushal/domain/common/time.js';

/** Bengali and Hindi name the part of the day before the time. Each part ends before `endHour`. */
const DAY_PERIODS = [
  { endHour: 4, name: 'lateNight' },
  { endHour: 12, name: 'morning' },
  { endHour: 16, name: 'afternoon' },
  { endHour: 18, name: 'lateAfternoon' },
  { endHour: 20, name: 'evening' },
  { endHour: 24, name: 'night' },
];

const MAX_COUNTDOWN_MINUTES = 120;

/**
 * Returns date, time and distance formatters in the language of `t`, always with digits 0-9.
 * A `date` is YYYY-MM-DD, a `time` is HH:mm, and an `instant` is shown in Asia/Kolkata.
 */
export const createFormatters = t => {
  const splitDate = date => {
    const [year, month, day] = date.split('-').map(Number);
    return { year, day, month: t(`common:calendar.months.${month - 1}`) };
  };

  /** Returns `{ clock: '5:30', period: 'pm' }`. */
  const splitClockTime = time => {
    const hour = Number(time.slice(0, 2));
    const period = DAY_PERIODS.find(({ endHour }) => hour < endHour).name;
    return {
      clock: `${hour % 12 || 12}:${time.slice(3)}`,
      period: t(`common:calendar.periods.${period}`),
    };
  };

  const formatWeekday = weekday => t(`common:calendar.weekdays.${weekday}`);
  const formatClockTime = time => t('common:calendar.time', splitClockTime(time));
  const formatTime = instant => formatClockTime(toKolkataMoment(instant).format(TIME_FORMAT));
  const formatDate = date => t('common:calendar.date', splitDate(date));

  /** Returns Today, Tomorrow, Yesterday, "Mon, 11 Jan", or the full date in another year. */
  const formatDay = (date, today = getKolkataDate(Date.now())) => {
    if (date === today) return t('common:calendar.today');
    if (date === addDays(today, 1)) return t('common:calendar.tomorrow');
    if (date === addDays(today, -1)) return t('common:calendar.yesterday');
    if (date.slice(0, 4) !== today.slice(0, 4)) return formatDate(date);
    const weekday = formatWeekday(getWeekday(date));
    return t('common:calendar.day', { ...splitDate(date), weekday });
  };

  const formatDateTime = instant => `${formatDay(getKolkataDate(instant))}, ${formatTime(instant)}`;

  /** Counts the minutes to a near `instant`: at 11:40 pm, "Tomorrow, 12:00 am" reads as a day away. */
  const formatStartTime = (instant, now) => {
    const minutes = Math.ceil((instant - now) / MINUTE_MS);
    return minutes > 0 && minutes <= MAX_COUNTDOWN_MINUTES
      ? t('common:calendar.inMinutes', { minutes, time: formatTime(instant) })
      : formatDateTime(instant);
  };

  return {
    formatClockTime,
    formatDate,
    formatDateTime,
    formatDay,
    formatStartTime,
    formatTime,
    formatWeekday,
    splitClockTime,
    formatDistance: km => t('common:distanceKm', { distance: km.toFixed(km < 10 ? 1 : 0) }),
  };
};
