export { calculateUnitPrice } from './common/money.js';
export { normalizePhoneNumber, normalizePinCode } from './common/normalize.js';
