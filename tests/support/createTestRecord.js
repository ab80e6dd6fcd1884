import { randomUUID } from 'node:crypto';

import { buildRecord } from '@kushal/domain/records/buildRecord.js';
import { buildFileId, JPEG_MIME } from '@kushal/domain/records/files.js';

import { storeFile } from '../../functions/src/records/storeFile.js';

/** Returns `byteCount` bytes that start with `signature`, and in which no two chunks are equal. */
export const buildFileBytes = (byteCount = 64, signature = '\xff\xd8\xff') => {
  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index += 1) bytes[index] = index % 251;
  bytes.set(Buffer.from(signature, 'latin1'));
  return bytes;
};

/** Stores a complete JPEG upload of `fields.userId`, and returns its id. */
export const createTestFile = async ({ id = randomUUID(), ...fields }, services) => {
  await storeFile({ id, bytes: buildFileBytes(), mime: JPEG_MIME, ...fields }, services);
  return id;
};

/** Stores a one-page prescription of the self profile of `userId`, and returns it with its id. */
export const createTestRecord = async ({ id = randomUUID(), userId, ...fields }, services) => {
  const record = buildRecord({
    userId,
    profileId: `${userId}_self`,
    type: 'prescription',
    title: 'Blood pressure prescription',
    date: '2027-01-04',
    fileIds: fields.fileIds ?? [
      await createTestFile({ id: buildFileId(id, 'page'), userId, recordId: id }, services),
    ],
    createdAt: services.clock.now(),
    ...fields,
  });
  await services.firestore.doc(`records/${id}`).set(record);
  return { ...record, id };
};
