import { accountScreens } from './screens/account.js';
import { appointmentsScreens } from './screens/appointments.js';
import { catalogueScreens } from './screens/catalogue.js';
import { chatScreens } from './screens/chat.js';
import { diagnosticsScreens } from './screens/diagnostics.js';
import { doctorsScreens } from './screens/doctors.js';
import { facilitiesScreens } from './screens/facilities.js';
import { inventoryScreens } from './screens/inventory.js';
import { ordersScreens } from './screens/orders.js';
import { prescriptionsScreens } from './screens/prescriptions.js';
import { recordsScreens } from './screens/records.js';
import { remindersScreens } from './screens/reminders.js';
import { tipsScreens } from './screens/tips.js';
import { videoScreens } from './screens/video.js';

/**
 * A screen is `{ name, access, getComponent, path }`. `access` is public, account, doctor or
 * operator; a guest who opens an account screen signs in there first. `getComponent` defers the
 * page's code until it opens. `path` is an optional deep link.
 */
export const SCREENS = [
  ...accountScreens,
  ...appointmentsScreens,
  ...catalogueScreens,
  ...chatScreens,
  ...diagnosticsScreens,
  ...doctorsScreens,
  ...facilitiesScreens,
  ...inventoryScreens,
  ...ordersScreens,
  ...prescriptionsScreens,
  ...recordsScreens,
  ...remindersScreens,
  ...tipsScreens,
  ...videoScreens,
];
