/** A pattern bounds a string when it is anchored and has no open-ended quantifier. */
const isBoundedPattern = pattern =>
  /^\^.*\$$/.test(pattern) && !/[*+]|,}/.test(pattern.replace(/\\.|\[.*?\]/g, 'a'));

const BOUND_CHECKS = {
  array: schema => 'maxItems' in schema && 'items' in schema,
  boolean: () => true,
  integer: schema => 'minimum' in schema && 'maximum' in schema,
  number: schema => 'minimum' in schema && 'maximum' in schema,
  object: schema => schema.additionalProperties === false,
  string: schema => 'maxLength' in schema || isBoundedPattern(schema.pattern ?? ''),
};

/** Returns the path of each value in a JSON `schema` whose size or range has no limit. */
export const listUnboundedPaths = (schema, path = '') => {
  if ('enum' in schema || 'const' in schema) return [];
  if (schema.anyOf) return schema.anyOf.flatMap(option => listUnboundedPaths(option, path));
  if (!BOUND_CHECKS[schema.type]?.(schema)) return [path];

  const children = schema.type === 'array' ? { '*': schema.items } : (schema.properties ?? {});
  return Object.entries(children).flatMap(([key, child]) =>
    listUnboundedPaths(child, `${path}/${key}`)
  );
};
