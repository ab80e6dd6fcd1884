/** A message starts with a compression flag of one byte and a length of four. */
const PREFIX_BYTE_COUNT = 5;

/** Firestore's limit for a request. */
const MAX_MESSAGE_BYTE_COUNT = 10 * 2 ** 20;

/** Returns the byte count of the whole messages at the start of `buffer`. Throws at an invalid prefix. */
const measureWholeMessages = buffer => {
  let offset = 0;
  while (offset + PREFIX_BYTE_COUNT <= buffer.length) {
    const flag = buffer[offset];
    const length = buffer.readUInt32BE(offset + 1);
    if (flag !== 0 || length === 0 || length > MAX_MESSAGE_BYTE_COUNT) {
      throw new Error(`Invalid gRPC prefix: flag ${flag}, length ${length}`);
    }
    if (offset + PREFIX_BYTE_COUNT + length > buffer.length) break;
    offset += PREFIX_BYTE_COUNT + length;
  }
  return offset;
};

/** Yields the bytes of `chunks` as whole, non-empty gRPC messages. Throws when their framing is corrupt. */
export async function* checkGrpcFraming(chunks) {
  let buffer = Buffer.alloc(0);
  for await (const chunk of chunks) {
    buffer = Buffer.concat([buffer, chunk]);
    const byteCount = measureWholeMessages(buffer);
    if (byteCount > 0) yield buffer.subarray(0, byteCount);
    buffer = buffer.subarray(byteCount);
  }
}
