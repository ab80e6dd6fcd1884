/** Splits `items` into consecutive arrays of at most `chunkSize` elements. */
export const splitIntoChunks = (items, chunkSize) =>
  Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize)
  );
