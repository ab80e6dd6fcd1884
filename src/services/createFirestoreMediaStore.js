import { DomainError } from '@kushal/domain/common/DomainError.js';
import { MINUTE_MS } from '@kushal/domain/common/time.js';
import {
  assertStorable,
  getFileRecordId,
  joinChunks,
  MAX_CHUNK_COUNT,
  splitFileIntoChunks,
} from '@kushal/domain/records/files.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { collection, doc, serverTimestamp, writeBatch } from 'firebase/firestore';

import { createOnce } from '../database/createOnce.js';
import { fetchDocument, fetchDocuments } from '../database/documents.js';
import { encodeDataUri } from '../utilities/dataUri.js';
import { withTimeout } from '../utilities/withTimeout.js';

/** An encoded chunk takes about two minutes at 50 kbit/s. */
const CHUNK_TIMEOUT_MS = 2 * MINUTE_MS;
const DOWNLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

/** A MediaStore that keeps each file as a `files` document with immutable chunks. */
export const createFirestoreMediaStore = ({ firestore, auth, timeouts }) => {
  const getChunkReference = (key, index) => doc(firestore, 'files', key, 'chunks', String(index));

  /** Names every possible chunk, so that it needs no read and can queue behind a stalled write. */
  const remove = key => {
    const batch = writeBatch(firestore);
    for (let index = 0; index < MAX_CHUNK_COUNT; index += 1) {
      batch.delete(getChunkReference(key, index));
    }
    batch.delete(doc(firestore, 'files', key));
    return withTimeout(batch.commit(), timeouts.callMs);
  };

  const writeChunks = async (key, bytes, { onProgress, signal }) => {
    let sentByteCount = 0;
    for (const [index, chunk] of splitFileIntoChunks(bytes).entries()) {
      // Not Firestore's Bytes: its phone build decodes a value with one function argument a byte,
      // which overflows Hermes's stack of 128,000 registers.
      const fields = { base64: fromByteArray(chunk) };
      const isSameChunk = stored => stored.base64 === fields.base64;
      const write = createOnce(getChunkReference(key, index), fields, isSameChunk);
      await withTimeout(write, CHUNK_TIMEOUT_MS);
      if (signal?.aborted) throw new DomainError('upload_cancelled');
      sentByteCount += chunk.length;
      onProgress?.(sentByteCount);
    }
  };

  /** Stores a new file. `onProgress` gets the bytes sent so far, and `signal` cancels. */
  const put = async (key, bytes, mime, options = {}) => {
    assertStorable(bytes, mime);
    // Just after a launch, `currentUser` is null until Authentication has restored the sign-in.
    await withTimeout(auth.authStateReady(), timeouts.callMs);
    let isKeyClaimed = false;
    try {
      const fields = {
        userId: auth.currentUser?.uid ?? null,
        recordId: getFileRecordId(key),
        kind: 'upload',
        mime,
        byteCount: bytes.length,
        pendingSince: serverTimestamp(),
      };
      const isSameFile = stored => stored.mime === mime && stored.byteCount === bytes.length;
      const write = createOnce(doc(firestore, 'files', key), fields, isSameFile);
      isKeyClaimed = await withTimeout(write, timeouts.callMs);
      await writeChunks(key, bytes, options);
    } catch (error) {
      // A write that timed out is still queued. If this removal is lost, the server's job does it.
      if (isKeyClaimed || error.reason === 'unreachable') remove(key).catch(() => {});
      throw error;
    }
  };

  /** Returns a data URI, so that no link outlives a revoked share. */
  const getUrl = async key => {
    // The small read comes first, so that a silent server is not mistaken for a long download.
    const file = await withTimeout(fetchDocument(firestore, 'files', key), timeouts.readMs);
    if (!file) throw new DomainError('file_missing');
    const download = fetchDocuments(collection(firestore, 'files', key, 'chunks'));
    const chunkDocuments = await withTimeout(download, DOWNLOAD_TIMEOUT_MS);

    const chunks = chunkDocuments.map(({ id, base64 }) => ({
      index: Number(id),
      bytes: toByteArray(base64),
    }));
    return encodeDataUri(joinChunks(chunks, file.byteCount), file.mime);
  };

  return { put, getUrl, remove };
};
