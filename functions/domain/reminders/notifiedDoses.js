import { isAnswered, listDosesOnDay } from './doses.js';
import { getLocalDay, getLocalInstant } from './localTime.js';

/** Returns the day of the latest occurrence, at or before `now`, of a repeating trigger. */
const findLatestDay = ({ time, weekday }, now) =>
  [0, -1, -2, -3, -4, -5, -6, -7]
    .map(dayOffset => getLocalDay(now, dayOffset))
    .find(
      day => getLocalInstant(day.date, time) <= now && (weekday === null || day.weekday === weekday)
    );

/** Returns the unanswered doses that a delivered notification with a dose `subject` stands for. */
export const listNotifiedDoses = ({ subject, reminders, doseLogs, now }) => {
  const { profileId, time, date, reminderIds } = subject;
  const day = date ? getLocalDay(getLocalInstant(date, '12:00')) : findLatestDay(subject, now);
  return listDosesOnDay(reminders, day).filter(
    dose =>
      dose.time === time &&
      dose.reminder.profileId === profileId &&
      (reminderIds.length === 0 || reminderIds.includes(dose.reminder.id)) &&
      !isAnswered(dose, doseLogs)
  );
};
