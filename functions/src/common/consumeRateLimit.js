import { FieldValue } from 'firebase-admin/firestore';

/**
 * Counts one use of `key` in the current fixed window. Returns false when the count exceeds
 * `limit`. The increment precedes the read, so concurrent calls never exceed `limit` together.
 */
export const consumeRateLimit = async (
  { key, limit, windowMs, userId = null },
  { firestore, clock }
) => {
  const windowIndex = Math.floor(clock.now() / windowMs);
  const reference = firestore.doc(`rateLimits/${key}_${windowIndex}`);
  const expireAt = new Date((windowIndex + 1) * windowMs);
  await reference.set({ count: FieldValue.increment(1), expireAt, userId }, { merge: true });
  return (await reference.get()).get('count') <= limit;
};
