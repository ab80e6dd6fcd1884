import { buildNameKey } from './nameKeys.js';

/** Builds a complete `suppliers` document, without its id. */
export const buildSupplier = ({ name, kind, active = true }) => ({
  name,
  nameKey: buildNameKey(name),
  kind,
  active,
});
