import { WEEKDAYS } from '@kushal/domain/reminders/limits.js';

import { joinDetails } from '../utilities/joinDetails.js';
import { createFormatters } from './createFormatters.js';

/** Returns "1 tablet · After food". */
export const describeDose = ({ dose, foodTiming }, t) =>
  joinDetails(dose, foodTiming !== 'any' && t(`reminders:foodTimings.${foodTiming}`));

/** Returns "8:00 am, 8:00 pm". */
export const describeTimes = ({ times }, t) =>
  times.map(createFormatters(t).formatClockTime).join(', ');

/** Returns "Every day" or "Mon, Thu". */
export const describeDays = ({ days }, t) =>
  days.length === WEEKDAYS.length
    ? t('reminders:everyDay')
    : days.map(createFormatters(t).formatWeekday).join(', ');
