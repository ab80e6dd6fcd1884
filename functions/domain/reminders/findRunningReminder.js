import { getLocalDate } from './localTime.js';

const toComparableName = label => label.toLowerCase().replace(/\s/g, '');

/** Returns an active, unfinished reminder of the same profile and medicine, or undefined. */
export const findRunningReminder = (reminders, { profileId, productId, label }, now) =>
  reminders
    .filter(({ active, endDate }) => active && (!endDate || endDate >= getLocalDate(now)))
    .filter(reminder => reminder.profileId === profileId)
    .find(
      reminder =>
        (productId !== null && reminder.productId === productId) ||
        toComparableName(reminder.label) === toComparableName(label)
    );
