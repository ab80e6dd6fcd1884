import { groupBy } from '../common/groupBy.js';
import { isAnswered, listDosesOnDay } from './doses.js';
import { WEEKDAYS } from './limits.js';
import { getLocalDate, getLocalDay, getLocalInstant, listLocalDays } from './localTime.js';

const getSlotKey = ({ reminder, time }) => `${reminder.profileId}_${time}`;

/** Returns the first unanswered future dose of each profile, time and weekday, in time order. */
const listFirstWeeklyDoses = (reminders, doseLogs, now) => {
  const doses = reminders
    .flatMap(reminder => {
      const start = Math.max(now, getLocalInstant(reminder.startDate));
      return listLocalDays(start, WEEKDAYS.length + 1).flatMap(day =>
        listDosesOnDay([reminder], day)
      );
    })
    .filter(dose => dose.dueAt > now && !isAnswered(dose, doseLogs))
    .sort((first, second) => first.dueAt - second.dueAt);
  return groupBy(doses, dose => `${getSlotKey(dose)}_${dose.weekday}`).map(([first]) => first);
};

const isNextWeeklyOccurrence = ({ dueAt, time }, now) =>
  getLocalInstant(getLocalDate(dueAt, -WEEKDAYS.length), time) <= now;

const coversConsecutiveWeek = doses =>
  doses.length === WEEKDAYS.length && doses[6].date === getLocalDate(doses[0].dueAt, 6);

/**
 * A repeating trigger has one text. Returns the ids of the reminders that it is for when they are
 * the same on every occurrence, and otherwise none.
 */
const listConstantReminderIds = ({ firstDose, weekdays, reminders, doseLogs }) => {
  const { time, date, dueAt } = firstDose;
  const slotReminders = reminders.filter(
    ({ profileId, times, days, endDate }) =>
      profileId === firstDose.reminder.profileId &&
      times.includes(time) &&
      days.some(weekday => weekdays.includes(weekday)) &&
      !(endDate && endDate < date)
  );
  const constantDoses = listDosesOnDay(slotReminders, getLocalDay(dueAt)).filter(
    dose =>
      dose.time === time &&
      !isAnswered(dose, doseLogs) &&
      !dose.reminder.endDate &&
      weekdays.every(weekday => dose.reminder.days.includes(weekday))
  );
  return constantDoses.length === slotReminders.length
    ? constantDoses.map(({ reminder }) => reminder.id)
    : [];
};

/**
 * Returns the daily, then the weekly triggers for those active `reminders` that have no end date.
 * Unless `canDelayRepeats`, a trigger is planned only if its very next occurrence is a dose.
 */
export const planRepeatingTriggers = ({ reminders, doseLogs, now, canDelayRepeats }) => {
  const buildTrigger = (firstDose, repeat) => {
    const weekday = repeat === 'weekly' ? firstDose.weekday : null;
    const weekdays = repeat === 'weekly' ? [weekday] : WEEKDAYS;
    return {
      id: `dose_${getSlotKey(firstDose)}_${weekday ?? 'daily'}`,
      fireAt: firstDose.dueAt,
      repeat,
      subject: {
        kind: 'dose',
        profileId: firstDose.reminder.profileId,
        time: firstDose.time,
        date: null,
        weekday,
        reminderIds: listConstantReminderIds({ firstDose, weekdays, reminders, doseLogs }),
      },
    };
  };

  const openEndedReminders = reminders.filter(({ endDate }) => !endDate);
  const firstDoses = listFirstWeeklyDoses(openEndedReminders, doseLogs, now).filter(
    dose => canDelayRepeats || isNextWeeklyOccurrence(dose, now)
  );
  const slots = groupBy(firstDoses, getSlotKey);
  const dailyDoses = slots.filter(coversConsecutiveWeek).map(([firstDose]) => firstDose);
  const weeklyDoses = slots.filter(doses => !coversConsecutiveWeek(doses)).flat();
  return [
    ...dailyDoses.map(dose => buildTrigger(dose, 'daily')),
    ...weeklyDoses.map(dose => buildTrigger(dose, 'weekly')),
  ];
};
