import { DomainError } from '@kushal/domain/common/DomainError.js';
import { MAX_UPLOAD_BYTES } from '@kushal/domain/records/files.js';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../selectors/runtime.js';
import { countPageBytes, createPageUploader } from '../utilities/createPageUploader.js';
import { toAppError } from '../utilities/toAppError.js';
import { useServices } from './useServices.js';

/**
 * Holds the pages of a form for `PagesField`. `uploadPages()` resolves to their file ids. When the
 * form unmounts, the uploaded files are removed unless `attachFiles(writeRecord)` keeps them.
 */
export const usePageUpload = () => {
  const { mediaStore } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const [uploader] = useState(() => createPageUploader(mediaStore));
  const [pages, setPages] = useState([]);
  const [progress, setProgress] = useState(null);

  useEffect(() => uploader.discardFiles, [uploader]);

  const changePages = nextPages => {
    if (countPageBytes(nextPages) > MAX_UPLOAD_BYTES) throw new DomainError('pages_too_large');
    setPages(nextPages);
  };

  const uploadPages = async () => {
    if (pages.length === 0) throw new DomainError('pages_required');
    if (!isOnline) throw new DomainError('upload_failed');
    setProgress(0);
    try {
      return await uploader.uploadPages(pages, setProgress);
    } catch (error) {
      throw toAppError(error).reason === 'unreachable' ? new DomainError('upload_failed') : error;
    } finally {
      setProgress(null);
    }
  };

  return {
    pages,
    progress,
    uploadId: uploader.uploadId,
    addPage: page => changePages([...pages, page]),
    replacePage: (pageId, nextPage) =>
      changePages(pages.map(page => (page.id === pageId ? nextPage : page))),
    removePage: pageId => changePages(pages.filter(page => page.id !== pageId)),
    uploadPages,
    cancelUpload: uploader.cancelUpload,
    attachFiles: writeRecord => uploader.attachFiles(pages, writeRecord),
  };
};
