import { groupBy } from '../common/groupBy.js';
import { HOUR_MS } from '../common/time.js';
import { isAnswered, listDosesOnDay } from './doses.js';
import { HORIZON_DAY_COUNT } from './limits.js';
import { getLocalDate, getLocalDay, getLocalInstant } from './localTime.js';
import { planRepeatingTriggers } from './planRepeatingTriggers.js';
import { estimateSupply, getRefillNoticeTime } from './supply.js';

/** Leaves at least 10 of Android's 50 triggers for courses, snoozes, refills and appointments. */
const MAX_REPEATING_TRIGGER_COUNT = 40;
const APPOINTMENT_LEAD_MS = HOUR_MS;
const HORIZON_RENEWAL_TIME = '10:00';

const buildOneTimeTrigger = (id, fireAt, subject) => ({ id, fireAt, repeat: null, subject });

const buildRenewalTrigger = fireAt =>
  buildOneTimeTrigger(`renewal_${fireAt}`, fireAt, { kind: 'renewal' });

/** Returns one trigger for each profile, date, time and value of `getFireTime(dose)`. */
const buildDoseTriggers = (doses, getFireTime) => {
  const getId = dose =>
    `dose_${dose.reminder.profileId}_${dose.time}_${dose.date}_${getFireTime(dose)}`;
  return groupBy(doses, getId).map(group => {
    const [first] = group;
    return buildOneTimeTrigger(getId(first), getFireTime(first), {
      kind: 'dose',
      profileId: first.reminder.profileId,
      time: first.time,
      date: first.date,
      weekday: null,
      reminderIds: group.map(({ reminder }) => reminder.id),
    });
  });
};

const findRepeatingTrigger = (repeatingTriggers, profileId, time, weekday) =>
  repeatingTriggers.find(
    ({ subject }) =>
      subject.profileId === profileId &&
      subject.time === time &&
      (subject.weekday === null || subject.weekday === weekday)
  );

/** Returns the instant after which `reminder` needs no one-time trigger; it may be Infinity. */
const getOneTimeCoverageEnd = ({ profileId, times, days, endDate }, repeatingTriggers) => {
  const repeatStarts = times.flatMap(time =>
    days.map(
      weekday =>
        findRepeatingTrigger(repeatingTriggers, profileId, time, weekday)?.fireAt ?? Infinity
    )
  );
  return Math.min(
    Math.max(...repeatStarts),
    endDate ? getLocalInstant(endDate, '23:59') : Infinity
  );
};

/** Returns triggers for the doses that no repeating trigger covers, up to just past `maxCount`. */
const planOneTimeDoseTriggers = ({ reminders, doseLogs, now, repeatingTriggers, maxCount }) => {
  const needsTrigger = dose => {
    const { reminder, time, weekday, dueAt } = dose;
    const repeating = findRepeatingTrigger(repeatingTriggers, reminder.profileId, time, weekday);
    return dueAt > now && !isAnswered(dose, doseLogs) && !(repeating?.fireAt <= dueAt);
  };
  const coverageEnd = Math.max(
    now,
    ...reminders.map(reminder => getOneTimeCoverageEnd(reminder, repeatingTriggers))
  );

  const triggers = [];
  for (let dayOffset = 0; dayOffset < HORIZON_DAY_COUNT; dayOffset += 1) {
    const day = getLocalDay(now, dayOffset);
    if (triggers.length > maxCount || getLocalInstant(day.date) > coverageEnd) return triggers;
    const doses = listDosesOnDay(reminders, day).filter(needsTrigger);
    triggers.push(...buildDoseTriggers(doses, ({ dueAt }) => dueAt));
  }
  const lastDate = getLocalDate(now, HORIZON_DAY_COUNT - 1);
  return [...triggers, buildRenewalTrigger(getLocalInstant(lastDate, HORIZON_RENEWAL_TIME))];
};

const planSnoozeTriggers = (reminders, doseLogs, now) => {
  const snoozedDoses = [-1, 0]
    .flatMap(dayOffset => listDosesOnDay(reminders, getLocalDay(now, dayOffset)))
    .filter(({ id }) => doseLogs[id]?.status === 'snoozed');
  return buildDoseTriggers(snoozedDoses, ({ id }) => doseLogs[id].snoozedUntil);
};

const planRefillTriggers = (reminders, doseLogs, now) =>
  reminders.flatMap(reminder => {
    const runOutAt = estimateSupply(reminder, doseLogs, now)?.runOutAt;
    if (!runOutAt) return [];
    const subject = { kind: 'refill', reminderId: reminder.id };
    return [buildOneTimeTrigger(`refill_${reminder.id}`, getRefillNoticeTime(runOutAt), subject)];
  });

const planAppointmentTriggers = appointments =>
  appointments
    .filter(({ status }) => status === 'confirmed')
    .map(({ id, start }) =>
      buildOneTimeTrigger(`appointment_${id}`, start - APPOINTMENT_LEAD_MS, {
        kind: 'appointment',
        appointmentId: id,
      })
    );

/** Keeps the earliest triggers. A request to open the app replaces the first that does not fit. */
const truncateTriggers = (triggers, maxCount) =>
  triggers.length <= maxCount
    ? triggers
    : [...triggers.slice(0, maxCount - 1), buildRenewalTrigger(triggers[maxCount - 1].fireAt)];

/**
 * Returns every trigger that the device should hold at `now`, as `{ id, fireAt, repeat, subject }`.
 * `repeat` is 'daily', 'weekly' or null, and `subject.kind` is 'dose', 'refill', 'appointment' or
 * 'renewal'. `doseLogs` is keyed by dose id. There are at most `limits.maxTriggerCount` triggers.
 */
export const planTriggers = ({ reminders: allReminders, doseLogs, appointments, now, limits }) => {
  const reminders = allReminders.filter(({ active }) => active);
  const { maxTriggerCount, canDelayRepeats } = limits;

  const repeatingTriggers = planRepeatingTriggers({
    reminders,
    doseLogs,
    now,
    canDelayRepeats,
  }).slice(0, Math.min(MAX_REPEATING_TRIGGER_COUNT, maxTriggerCount - 1));
  const maxCount = maxTriggerCount - repeatingTriggers.length;

  const oneTimeTriggers = [
    ...planOneTimeDoseTriggers({ reminders, doseLogs, now, repeatingTriggers, maxCount }),
    ...planSnoozeTriggers(reminders, doseLogs, now),
    ...planRefillTriggers(reminders, doseLogs, now),
    ...planAppointmentTriggers(appointments),
  ]
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt);

  return [...repeatingTriggers, ...truncateTriggers(oneTimeTriggers, maxCount)];
};
