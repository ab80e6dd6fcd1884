import { AdherencePage } from '../../pages/reminders/AdherencePage.js';
import { PrescriptionRemindersPage } from '../../pages/reminders/PrescriptionRemindersPage.js';
import { RefillPage } from '../../pages/reminders/RefillPage.js';
import { ReminderFormPage } from '../../pages/reminders/ReminderFormPage.js';
import { ReminderPage } from '../../pages/reminders/ReminderPage.js';
import { RemindersPage } from '../../pages/reminders/RemindersPage.js';
import { REMINDER_ROUTES } from '../../routes/reminders.js';

export const remindersScreens = [
  {
    name: REMINDER_ROUTES.REMINDERS,
    access: 'account',
    path: 'reminders',
    getComponent: () => RemindersPage,
  },
  { name: REMINDER_ROUTES.REMINDER, access: 'account', getComponent: () => ReminderPage },
  { name: REMINDER_ROUTES.REMINDER_FORM, access: 'account', getComponent: () => ReminderFormPage },
  {
    name: REMINDER_ROUTES.PRESCRIPTION_REMINDERS,
    access: 'account',
    getComponent: () => PrescriptionRemindersPage,
  },
  { name: REMINDER_ROUTES.ADHERENCE, access: 'account', getComponent: () => AdherencePage },
  { name: REMINDER_ROUTES.REFILL, access: 'account', getComponent: () => RefillPage },
];
