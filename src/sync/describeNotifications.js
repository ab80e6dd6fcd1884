import { REFILL_NOTICE_DAY_COUNT, SNOOZE_MINUTES } from '@kushal/domain/reminders/limits.js';

import { createFormatters } from '../localization/createFormatters.js';
import { describeDose } from '../localization/describeReminder.js';
import { getTranslator } from '../localization/i18n.js';
import { APPOINTMENT_ROUTES } from '../routes/appointments.js';
import { REMINDER_ROUTES } from '../routes/reminders.js';
import { joinDetails } from '../utilities/joinDetails.js';

const describeDoses = ({ profileId, time, reminderIds }, sources, t) => {
  const { name, relation } = sources.profilesById[profileId];
  const reminders = sources.reminders.filter(({ id }) => reminderIds.includes(id));
  const describeReminder = reminder =>
    joinDetails(!sources.hidesMedicineNames && reminder.label, describeDose(reminder, t));
  // Several doses without their names cannot be told apart, so the body points to the list.
  const lines =
    sources.hidesMedicineNames && reminders.length > 1 ? [] : reminders.map(describeReminder);
  return {
    title: t(relation === 'self' ? 'alerts.doseTitle' : 'alerts.familyDoseTitle', {
      name,
      time: createFormatters(t).formatClockTime(time),
    }),
    body: lines.join('\n') || t('alerts.openList'),
    category: reminders.length === 1 ? 'dose' : 'doseGroup',
    route: { name: REMINDER_ROUTES.REMINDERS, params: { profileId } },
  };
};

const describeRefill = ({ reminderId }, { reminders, hidesMedicineNames }, t) => ({
  title: t('alerts.refillTitle'),
  body: t(hidesMedicineNames ? 'alerts.unnamedRefillBody' : 'alerts.refillBody', {
    label: reminders.find(({ id }) => id === reminderId).label,
    dayCount: REFILL_NOTICE_DAY_COUNT,
  }),
  category: 'notice',
  route: { name: REMINDER_ROUTES.REFILL, params: { reminderId } },
});

const describeAppointment = ({ appointmentId }, { appointments }, t) => {
  const { doctorName, mode, start } = appointments.find(({ id }) => id === appointmentId);
  return {
    title: t('alerts.appointmentTitle'),
    body: t(`alerts.appointmentBody.${mode}`, {
      doctorName,
      time: createFormatters(t).formatTime(start),
    }),
    category: 'notice',
    route: { name: APPOINTMENT_ROUTES.APPOINTMENT, params: { appointmentId } },
  };
};

const describeRenewal = (subject, sources, t) => ({
  title: t('alerts.renewalTitle'),
  body: t('alerts.renewalBody'),
  category: 'renewal',
  route: { name: REMINDER_ROUTES.REMINDERS },
});

const DESCRIBE_FUNCTIONS = {
  dose: describeDoses,
  refill: describeRefill,
  appointment: describeAppointment,
  renewal: describeRenewal,
};

/**
 * Returns the `{ title, body, category, route }` of a planned trigger's `subject`. A title never
 * names a medicine, because a lock screen that hides content can still show it.
 */
export const describeSubject = (subject, sources) =>
  DESCRIBE_FUNCTIONS[subject.kind](subject, sources, getTranslator(sources.language, 'reminders'));

/** Returns the text of the notification channels and buttons. */
export const buildNotificationLabels = language => {
  const t = getTranslator(language, 'reminders');
  return {
    channels: { doses: t('alerts.doseChannel'), notices: t('alerts.noticeChannel') },
    actions: {
      taken: t('alerts.taken'),
      snoozed: t('alerts.snooze', { minutes: SNOOZE_MINUTES }),
      skipped: t('alerts.skip'),
    },
    hiddenBody: t('alerts.hiddenBody'),
  };
};
