const MAX_ENTRY_COUNT = 50000;

/** Caches the results of a pure function of one string. A full cache is emptied. */
export const memoize = computeResult => {
  const results = new Map();
  return text => {
    if (!results.has(text)) {
      if (results.size === MAX_ENTRY_COUNT) results.clear();
      results.set(text, computeResult(text));
    }
    return results.get(text);
  };
};
