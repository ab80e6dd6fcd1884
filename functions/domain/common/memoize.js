const MAX_ENTRY_COUNT = 50000;

/** Caches the results of a pure function of one string. A full cache is emptied. */
export const memoize = computeResult => {
  const results = new Map();
  return text => {
    const cachedResult = results.get(text);
    if (cachedResult !== undefined) return cachedResult;
    if (results.size === MAX_ENTRY_COUNT) results.clear();
    const result = computeResult(text);
    results.set(text, result);
    return result;
  };
};
