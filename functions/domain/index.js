export { buildCompositionKey } from './catalogue/buildCompositionKey.js';
export { calculateUnitPrice } from './common/money.js';
export { normalizePhoneNumber, normalizePinCode } from './common/normalize.js';
export { generateSlots } from './doctors/generateSlots.js';
export { listDoses } from './reminders/doses.js';
