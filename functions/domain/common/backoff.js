/** Returns a jittered delay that doubles with `attemptIndex`, from `baseMs` up to `maximumMs`. */
export const getBackoffDelay = (attemptIndex, { baseMs, maximumMs }) =>
  Math.min(maximumMs, baseMs * 2 ** attemptIndex) * (0.5 + Math.random() / 2);
