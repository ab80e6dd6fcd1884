/**
 * Records every later `setTimeout` of this test file, and returns a function that clears them. A
 * read that is pending when its app stops never settles, so its timeout would keep Jest's worker alive.
 */
export const trackTimeouts = () => {
  const timers = new Set();
  const setRealTimeout = global.setTimeout;
  global.setTimeout = (...parameters) => {
    const timer = setRealTimeout(...parameters);
    timers.add(timer);
    return timer;
  };
  return () => timers.forEach(clearTimeout);
};
