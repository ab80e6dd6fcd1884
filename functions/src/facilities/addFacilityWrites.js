import { upsertIfUnchanged } from '../common/commitWithRetry.js';

/**
 * Returns a revision that exceeds every earlier one. The counter commits in `batch`, so revisions
 * are in commit order and a cache that reads past its last revision misses no change. A revision is
 * at least the current time, which keeps that true after a restore from a backup.
 */
const reserveRevision = async (batch, { firestore, clock }) => {
  const counter = await firestore.doc('counters/facilities').get();
  const revision = Math.max((counter.get('revision') ?? 0) + 1, clock.now());
  upsertIfUnchanged(batch, counter, { revision });
  return revision;
};

/**
 * Adds the writes that replace `snapshot` with `facility`, for `commitWithRetry`. A facility that
 * loses verification leaves a public tombstone, so that caches drop it.
 */
export const addFacilityWrites = async (batch, { snapshot, facility }, services) => {
  const revision = await reserveRevision(batch, services);
  upsertIfUnchanged(batch, snapshot, { ...facility, revision });

  const tombstone = services.firestore.doc(`facilityTombstones/${snapshot.id}`);
  if (facility.verified) batch.delete(tombstone);
  else if (snapshot.get('verified')) batch.set(tombstone, { revision });
};
