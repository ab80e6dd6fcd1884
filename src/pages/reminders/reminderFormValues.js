import { collapseWhitespace, normalizeDigits } from '@kushal/domain/common/normalize.js';
import { WEEKDAYS } from '@kushal/domain/reminders/limits.js';
import { getLocalDate } from '@kushal/domain/reminders/localTime.js';
import { estimateSupply } from '@kushal/domain/reminders/supply.js';

import { parseTabletCount } from './parseTabletCount.js';

/** Returns the values that `product`, or null for free text, gives the form. */
export const getProductValues = (product, t) => ({
  label: product?.name ?? '',
  productId: product?.id ?? null,
  form: product?.form ?? null,
  dose: ['tablet', 'capsule'].includes(product?.form)
    ? t(`reminders:form.doses.${product.form}`)
    : '',
});

export const getNewValues = ({ profileId, product, now }, t) => ({
  ...getProductValues(product, t),
  profileId,
  foodTiming: 'any',
  times: ['08:00'],
  days: WEEKDAYS,
  startDate: getLocalDate(now),
  endDate: null,
  tabletCount: '',
  tabletsPerDose: '1',
});

export const getStoredValues = ({ reminder, doseLogs, now }) => {
  const { profileId, label, productId, form, dose, foodTiming, times, days, startDate, endDate } =
    reminder;
  return {
    profileId,
    label,
    productId,
    form,
    dose,
    foodTiming,
    times,
    days,
    startDate,
    endDate,
    tabletCount: String(estimateSupply(reminder, doseLogs, now)?.tabletsLeft ?? ''),
    tabletsPerDose: String(reminder.supply?.tabletsPerDose ?? 1),
  };
};

/** Converts typed values to the data of `reminderFormSchema`. */
export const toReminderData = values => {
  const tabletCount = parseTabletCount(values.tabletCount);
  return {
    ...values,
    label: collapseWhitespace(normalizeDigits(values.label)),
    dose: collapseWhitespace(normalizeDigits(values.dose)),
    tabletCount,
    tabletsPerDose: tabletCount === null ? 1 : parseTabletCount(values.tabletsPerDose),
  };
};

export const checkReminderData = ({ startDate, endDate }) => ({
  endDate: endDate !== null && endDate < startDate && 'course_ends_before_start',
});
