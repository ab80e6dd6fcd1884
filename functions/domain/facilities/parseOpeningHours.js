import { normalizeDigits } from '../common/normalize.js';
import { WEEKDAYS_FROM_MONDAY } from '../common/time.js';

const WEEKDAY_NAMES = ['mo', 'tu', 'we', 'th', 'fr', 'sa', 'su'];
const DAY = '\\b(?:mon?|tue?s?|we(?:d|dnes)?|thu?r?s?|fri?|sa(?:t|tur)?|sun?)(?:day)?\\b\\.?';
const DAY_RANGE = `${DAY}(?:-${DAY})?`;
const DAYS = `${DAY_RANGE}(?:[ ,&]+${DAY_RANGE})*|daily|every ?day|all days`;
const TIME = '\\d{1,2}(?:[:.]\\d{2})? ?(?:[ap]m)?';
const ALL_DAY = '24 ?(?:[x×*/] ?7|hours?|hrs?|h)';

/** Matches a list of days, a time range, a whole day or a closed day. */
const TOKEN_PATTERN = new RegExp(`(${DAYS})|(${TIME})-(${TIME})|(${ALL_DAY})|closed|off`, 'g');
const ALWAYS_OPEN_PATTERN = new RegExp(`^(?:open )?(?:${ALL_DAY}|always open)$`);

const parseWeekdays = text => {
  const ranges = text.match(new RegExp(DAY_RANGE, 'g'));
  if (!ranges) return WEEKDAYS_FROM_MONDAY;
  return ranges.flatMap(range => {
    const [first, last = first] = range
      .split('-')
      .map(name => WEEKDAY_NAMES.indexOf(name.slice(0, 2)));
    const dayCount = ((last - first + 7) % 7) + 1;
    return Array.from({ length: dayCount }, (_, index) => (first + index + 1) % 7);
  });
};

const parseTime = text => {
  const [, hourText, minute = '00', meridiem] = text.match(/(\d+)(?:[:.](\d+))? ?([ap]m)?/);
  const hour = Number(hourText);
  if (hour > (meridiem ? 12 : 24) || Number(minute) > 59) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'pm' ? 12 : 0) : hour % 24;
  return `${String(hourOfDay).padStart(2, '0')}:${minute}`;
};

/** Returns null for an ambiguous range: "9-5" and "4-8 pm" have more than one reading. */
const parseTimeRange = (openingText, closingText) => {
  const [opensAt, closesAt] = [openingText, closingText].map(parseTime);
  if (!opensAt || !closesAt) return null;
  const meridiemCount = [openingText, closingText].filter(text => text.includes('m')).length;
  const couldCloseAfterNoon = closesAt <= opensAt && opensAt < '13:00' && closesAt !== '00:00';
  if (meridiemCount === 1 || (meridiemCount === 0 && couldCloseAfterNoon)) return null;
  return { opensAt, closesAt };
};

/**
 * Parses text such as "24x7" or "Mon-Sat 8am-1pm, 5pm-9pm; Sun closed" to `{ open24h, hours }`.
 * Empty text means unknown hours. Returns null when any part is unreadable or ambiguous.
 */
export const parseOpeningHours = hoursText => {
  const text = normalizeDigits(hoursText.toLowerCase())
    .replace(/\s+/g, ' ')
    .replace(/([ap])\.m\.?/g, '$1m')
    .replace(/ ?(?:[-\u2010-\u2015]|\bto\b) ?/g, '-')
    .trim();
  if (text === '') return { open24h: false, hours: [] };
  if (ALWAYS_OPEN_PATTERN.test(text)) return { open24h: true, hours: [] };
  if (/[^ ,;:&|]/.test(text.replace(TOKEN_PATTERN, '').replace(/\band\b/g, ''))) return null;

  const tokens = [...text.matchAll(TOKEN_PATTERN)];
  const hours = [];
  const closedWeekdays = [];
  let weekdays = WEEKDAYS_FROM_MONDAY;
  for (const [, daysText, openingText, closingText, allDayText] of tokens) {
    if (daysText) weekdays = parseWeekdays(daysText);
    else if (allDayText) hours.push({ weekdays, opensAt: '00:00', closesAt: '00:00' });
    else if (openingText) hours.push({ weekdays, ...parseTimeRange(openingText, closingText) });
    else closedWeekdays.push(...weekdays);
  }

  const openPeriods = hours.map(period => ({
    ...period,
    weekdays: [...new Set(period.weekdays)].filter(weekday => !closedWeekdays.includes(weekday)),
  }));
  const endsWithDays = Boolean(tokens.at(-1)?.[1]);
  const isComplete = openPeriods.every(period => period.opensAt && period.weekdays.length > 0);
  return hours.length > 0 && isComplete && !endsWithDays
    ? { open24h: false, hours: openPeriods }
    : null;
};
