/** Like a spread of each of `sources`, but it copies a getter without calling it. */
export const mergeServices = (...sources) =>
  Object.defineProperties({}, Object.assign({}, ...sources.map(Object.getOwnPropertyDescriptors)));
