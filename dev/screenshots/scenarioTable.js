import { accountScenarios } from './scenarios/account.js';
import { appointmentsScenarios } from './scenarios/appointments.js';
import { catalogueScenarios } from './scenarios/catalogue.js';
import { chatScenarios } from './scenarios/chat.js';
import { diagnosticsScenarios } from './scenarios/diagnostics.js';
import { doctorsScenarios } from './scenarios/doctors.js';
import { facilitiesScenarios } from './scenarios/facilities.js';
import { inventoryScenarios } from './scenarios/inventory.js';
import { ordersScenarios } from './scenarios/orders.js';
import { prescriptionsScenarios } from './scenarios/prescriptions.js';
import { recordsScenarios } from './scenarios/records.js';
import { remindersScenarios } from './scenarios/reminders.js';
import { tipsScenarios } from './scenarios/tips.js';
import { videoScenarios } from './scenarios/video.js';

/**
 * A scenario is `{ route, params, page, state, login, isOnboarded, systemTime, setUp,
 * prepare, beforeCapture }`.
 *
 * - `page` names the files and defaults to `route`. `login` is a key of LOGINS; omit it for a guest.
 * - `state` is any name. loading silences the server, error refuses connections, and offline
 *   disconnects after the page has loaded.
 * - `setUp(page, services)` runs before the route opens, and `prepare(page, services)` after it has
 *   loaded. Both get a Playwright page in English. Neither may change the seeded documents.
 * - `beforeCapture(page)` runs before each picture, in that picture's language.
 */
export const SCENARIOS_BY_AREA = {
  account: accountScenarios,
  appointments: appointmentsScenarios,
  catalogue: catalogueScenarios,
  chat: chatScenarios,
  diagnostics: diagnosticsScenarios,
  doctors: doctorsScenarios,
  facilities: facilitiesScenarios,
  inventory: inventoryScenarios,
  orders: ordersScenarios,
  prescriptions: prescriptionsScenarios,
  records: recordsScenarios,
  reminders: remindersScenarios,
  tips: tipsScenarios,
  video: videoScenarios,
};
