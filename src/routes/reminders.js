export const REMINDER_ROUTES = {
  REMINDERS: 'Reminders',
  /** Params: reminderId? to edit, productId? to start from a product. */
  REMINDER_FORM: 'ReminderForm',
  /** Params: recordId. */
  PRESCRIPTION_REMINDERS: 'PrescriptionReminders',
};
