import { buildNameKey } from './buildNameKey.js';

/** Returns the facility document for the editor's `fields`. It awaits verification by default. */
export const buildFacility = (fields, verification = 'pending') => ({
  ...fields,
  hours: fields.open24h ? [] : fields.hours,
  nameKey: buildNameKey(fields.name),
  verification,
  verified: verification === 'verified',
  revision: 0,
});
