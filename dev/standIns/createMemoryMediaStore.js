import { DomainError } from '@kushal/domain/common/DomainError.js';
import { assertStorable } from '@kushal/domain/records/files.js';

import { encodeDataUri } from '../../src/utilities/dataUri.js';

/** A MediaStore for tests that keeps files in memory. */
export const createMemoryMediaStore = () => {
  const urisByKey = new Map();

  return {
    put: async (key, bytes, mime, { onProgress, signal } = {}) => {
      assertStorable(bytes, mime);
      if (urisByKey.has(key)) throw new DomainError('permission_denied');
      if (signal?.aborted) throw new DomainError('upload_cancelled');
      urisByKey.set(key, encodeDataUri(bytes, mime));
      onProgress?.(bytes.length);
    },
    getUrl: async key => {
      if (!urisByKey.has(key)) throw new DomainError('file_missing');
      return urisByKey.get(key);
    },
    remove: async key => {
      urisByKey.delete(key);
    },
  };
};
