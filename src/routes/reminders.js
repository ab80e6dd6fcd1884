export const REMINDER_ROUTES = {
  /** Params: profileId? to show one profile. */
  REMINDERS: 'Reminders',
  /** Params: reminderId. */
  REMINDER: 'Reminder',
  /** Params: reminderId? to edit, productId? to start from a product, profileId? to preset. */
  REMINDER_FORM: 'ReminderForm',
  /** Params: recordId. */
  PRESCRIPTION_REMINDERS: 'PrescriptionReminders',
  /** Params: profileId?. */
  ADHERENCE: 'Adherence',
  /** Params: reminderId. */
  REFILL: 'Refill',
};
