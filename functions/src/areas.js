import { accountArea } from './account/area.js';
import { createUserDataCallables } from './account/createUserDataCallables.js';
import { appointmentsArea } from './appointments/area.js';
import { catalogueArea } from './catalogue/area.js';
import { chatArea } from './chat/area.js';
import { diagnosticsArea } from './diagnostics/area.js';
import { doctorsArea } from './doctors/area.js';
import { facilitiesArea } from './facilities/area.js';
import { ordersArea } from './orders/area.js';
import { prescriptionsArea } from './prescriptions/area.js';
import { recordsArea } from './records/area.js';
import { remindersArea } from './reminders/area.js';
import { tipsArea } from './tips/area.js';
import { videoArea } from './video/area.js';

/**
 * Each area may define:
 * - `callables`: `{ [name]: { access, schema, rateLimit?, handle({ caller, data }, services) } }`
 * - `jobs`: `{ [name]: { intervalMinutes, run(services) } }`
 * - `triggers`: `{ [name]: { document, handleCreation({ params, data }, services) } }`
 * - `exportUserData(userId, services)`, which returns `{ [collection]: documents }`
 * - `deleteUserData(userId, services)`, which is idempotent
 */
const AREAS = [
  accountArea,
  catalogueArea,
  ordersArea,
  doctorsArea,
  appointmentsArea,
  recordsArea,
  prescriptionsArea,
  chatArea,
  videoArea,
  remindersArea,
  facilitiesArea,
  diagnosticsArea,
  tipsArea,
];

const mergeDefinitions = kind => Object.assign({}, ...AREAS.map(area => area[kind]));

export const CALLABLES = { ...mergeDefinitions('callables'), ...createUserDataCallables(AREAS) };
export const JOBS = mergeDefinitions('jobs');
export const TRIGGERS = mergeDefinitions('triggers');
