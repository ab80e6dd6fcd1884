import { setTimeout as sleep } from 'node:timers/promises';

import { getBackoffDelay } from '@kushal/domain/common/backoff.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';
import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 60;
const BACKOFF = { baseMs: 20, maximumMs: 500 };
const CONFLICT_CODES = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
];

/** Adds an update that fails the batch when the document changed after `snapshot` was read. */
export const updateIfUnchanged = (batch, snapshot, fields) =>
  batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });

/** Like `updateIfUnchanged`, and creates the document when `snapshot` found none. */
export const upsertIfUnchanged = (batch, snapshot, fields) =>
  snapshot.exists ? updateIfUnchanged(batch, snapshot, fields) : batch.create(snapshot.ref, fields);

/**
 * Runs an optimistic transaction. `prepareBatch(batch)` reads without locks and adds its writes
 * with `updateIfUnchanged` or `batch.create`. After a conflict it runs again on fresh reads.
 * Returns the result of the attempt that committed.
 */
export const commitWithRetry = async (firestore, prepareBatch) => {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const batch = firestore.batch();
    const result = await prepareBatch(batch);
    try {
      await batch.commit();
      return result;
    } catch (error) {
      if (!CONFLICT_CODES.includes(error.code)) throw error;
      await sleep(getBackoffDelay(attemptIndex, BACKOFF));
    }
  }
  throw new DomainError('server_busy');
};
