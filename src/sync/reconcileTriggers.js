import { HOUR_MS } from '@kushal/domain/common/time.js';
import { listNotifiedDoses } from '@kushal/domain/reminders/notifiedDoses.js';
import { planTriggers } from '@kushal/domain/reminders/planTriggers.js';

/** Android may deliver an inexact alarm up to an hour late. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

/** Returns whether a notification about `subject`, shown at `now`, asks for something open. */
const isSubjectOpen = (subject, { reminders, doseLogs, appointments }, now) => {
  switch (subject.kind) {
    case 'dose':
      return listNotifiedDoses({ subject, reminders, doseLogs, now }).length > 0;
    case 'refill':
      return reminders.some(({ id, active }) => id === subject.reminderId && active);
    case 'appointment':
      return appointments.some(
        ({ id, status }) => id === subject.appointmentId && status === 'confirmed'
      );
    default:
      return reminders.some(({ active }) => active);
  }
};

/** Replacing or cancelling a trigger that is due but not yet delivered would drop its dose. */
const isAwaitingDelivery = ({ subject, overdueAt }, sources, now) => {
  if (overdueAt === null || now - overdueAt > MAX_DELIVERY_DELAY_MS) return false;
  if (subject.kind !== 'dose') return isSubjectOpen(subject, sources, now);
  // Its text must not name a medicine that has since been deleted or taken.
  const openCount = listNotifiedDoses({ subject, ...sources, now }).length;
  return openCount > 0 && openCount >= subject.reminderIds.length;
};

const dismissStaleNotifications = async (scheduler, sources, now) => {
  const staleIds = (await scheduler.listDisplayed())
    .filter(({ subject }) => subject && !isSubjectOpen(subject, sources, now))
    .map(({ id }) => id);
  if (staleIds.length > 0) await scheduler.dismiss(staleIds);
};

/**
 * Makes the scheduler's pending triggers equal the plan for `sources` (`reminders`, `doseLogs` and
 * `appointments`), and removes displayed notifications that no longer apply.
 * `describeSubject(subject)` returns a notification's `{ title, body, category, route }`.
 * A trigger that cannot be scheduled does not stop the others; the first failure is rethrown.
 */
export const reconcileTriggers = async ({ sources, describeSubject, scheduler, clock }) => {
  const pendingTriggers = await scheduler.listPending();
  const now = clock.now();
  const awaitedIds = new Set(
    pendingTriggers.filter(pending => isAwaitingDelivery(pending, sources, now)).map(({ id }) => id)
  );

  const maxTriggerCount = Math.max(1, scheduler.limits.maxTriggerCount - awaitedIds.size);
  const limits = { ...scheduler.limits, maxTriggerCount };
  const plannedTriggers = planTriggers({ ...sources, now, limits }).map(trigger => ({
    ...trigger,
    ...describeSubject(trigger.subject),
  }));

  const plannedIds = new Set(plannedTriggers.map(({ id }) => id));
  const obsoleteIds = pendingTriggers
    .map(({ id }) => id)
    .filter(id => !plannedIds.has(id) && !awaitedIds.has(id));
  if (obsoleteIds.length > 0) await scheduler.cancel(obsoleteIds);

  const signatures = new Map(pendingTriggers.map(({ id, signature }) => [id, signature]));
  const outcomes = await Promise.allSettled(
    plannedTriggers
      .filter(({ id }) => !awaitedIds.has(id))
      .filter(trigger => signatures.get(trigger.id) !== scheduler.getSignature(trigger))
      .map(trigger => scheduler.schedule(trigger))
  );

  await dismissStaleNotifications(scheduler, sources, now);
  const failure = outcomes.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
};
