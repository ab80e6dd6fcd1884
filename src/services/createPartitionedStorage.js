/** Android cannot read a row above 2 MB, and a UTF-16 code unit takes at most 3 bytes. */
export const MAX_PART_LENGTH = 500000;

/** The entry of a split value holds this prefix and the number of its parts. */
const PART_COUNT_PREFIX = 'parts:';

const listPartKeys = (key, partCount) =>
  Array.from({ length: partCount }, (_, index) => `${key}#${index}`);

/** Never splits a surrogate pair, which the database would store as two invalid characters. */
const splitText = text => {
  if (text.length <= MAX_PART_LENGTH) return [text];
  const isInsidePair = text.codePointAt(MAX_PART_LENGTH - 1) > 0xffff;
  const endIndex = isInsidePair ? MAX_PART_LENGTH - 1 : MAX_PART_LENGTH;
  return [text.slice(0, endIndex), ...splitText(text.slice(endIndex))];
};

/** Wraps an AsyncStorage so that a long value takes several rows, written in one call. */
export const createPartitionedStorage = storage => {
  // The most parts that each key has had, as far as this run has read or written.
  const maxPartCounts = new Map();
  const trackPartKeys = (key, partCount) => {
    maxPartCounts.set(key, Math.max(partCount, maxPartCounts.get(key) ?? 0));
    return listPartKeys(key, maxPartCounts.get(key));
  };

  return {
    getItem: async key => {
      const value = await storage.getItem(key);
      if (!value?.startsWith(PART_COUNT_PREFIX)) return value;
      const partKeys = trackPartKeys(key, Number(value.slice(PART_COUNT_PREFIX.length)));
      const partsByKey = await storage.getMany(partKeys);
      return partKeys.map(partKey => partsByKey[partKey]).join('');
    },

    setItem: (key, value) => {
      const parts = value.length > MAX_PART_LENGTH ? splitText(value) : [];
      // The parts that a longer value left are emptied.
      const partEntries = trackPartKeys(key, parts.length).map((partKey, index) => [
        partKey,
        parts[index] ?? '',
      ]);
      return storage.setMany({
        [key]: parts.length > 0 ? `${PART_COUNT_PREFIX}${parts.length}` : value,
        ...Object.fromEntries(partEntries),
      });
    },

    removeItem: key => storage.removeMany([key, ...trackPartKeys(key, 0)]),
  };
};
