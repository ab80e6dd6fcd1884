import { DomainError } from '@kushal/domain/common/DomainError.js';
import { buildFileId } from '@kushal/domain/records/files.js';

import { createId } from './createId.js';

export const countPageBytes = pages => pages.reduce((total, page) => total + page.bytes.length, 0);

/** Uploads the pages of one form to `mediaStore`. A retry skips the pages that already arrived. */
export const createPageUploader = mediaStore => {
  const uploadId = createId();
  const fileIdsByPageId = new Map();
  let abortController = null;

  const uploadPage = async (page, options) => {
    // A new key for each attempt keeps the cleanup of a failed attempt away from the next one.
    const fileId = buildFileId(uploadId, createId().replace(/_/g, '-'));
    await mediaStore.put(fileId, page.bytes, page.mime, options);
    fileIdsByPageId.set(page.id, fileId);
  };

  const uploadInOrder = async (pages, onProgress, signal) => {
    const totalByteCount = countPageBytes(pages);
    for (const [index, page] of pages.entries()) {
      const earlierByteCount = countPageBytes(pages.slice(0, index));
      const reportProgress = byteCount =>
        onProgress((earlierByteCount + byteCount) / totalByteCount);
      if (!fileIdsByPageId.has(page.id))
        await uploadPage(page, { onProgress: reportProgress, signal });
    }
    return pages.map(page => fileIdsByPageId.get(page.id));
  };

  return {
    /** The id of the record that may list the files. */
    uploadId,

    /** Resolves to the file ids of `pages`. `onProgress` gets a fraction from 0 to 1. */
    uploadPages: (pages, onProgress) =>
      new Promise((resolve, reject) => {
        abortController = new AbortController();
        const { signal } = abortController;
        signal.addEventListener('abort', () => reject(new DomainError('upload_cancelled')));
        uploadInOrder(pages, onProgress, signal).then(resolve, reject);
      }),

    cancelUpload: () => abortController?.abort(),

    /**
     * Runs `writeRecord`, which lists the files of `pages`. They are exempt from `discardFiles`
     * from its start, because the write can succeed after the form has closed.
     */
    attachFiles: async (pages, writeRecord) => {
      const entries = pages.map(page => [page.id, fileIdsByPageId.get(page.id)]);
      pages.forEach(page => fileIdsByPageId.delete(page.id));
      try {
        await writeRecord();
      } catch (error) {
        entries.forEach(([pageId, fileId]) => fileIdsByPageId.set(pageId, fileId));
        throw error;
      }
    },

    /** Removes the uploaded files. The server's job deletes any that this cannot reach. */
    discardFiles: () => {
      abortController?.abort();
      const fileIds = [...fileIdsByPageId.values()];
      fileIdsByPageId.clear();
      fileIds.forEach(fileId => mediaStore.remove(fileId).catch(() => {}));
    },
  };
};
