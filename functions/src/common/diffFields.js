import { isDeepStrictEqual } from 'node:util';

/**
 * Returns the `{ before, after }` of an audit event: the values of `fields` that differ from the
 * `stored` document. `before` is null when there is no stored document.
 */
export const diffFields = (stored, fields) => {
  if (!stored) return { before: null, after: fields };
  const changedKeys = Object.keys(fields).filter(
    key => !isDeepStrictEqual(stored[key], fields[key])
  );
  const pickChanged = source =>
    Object.fromEntries(changedKeys.map(key => [key, source[key] ?? null]));
  return { before: pickChanged(stored), after: pickChanged(fields) };
};
