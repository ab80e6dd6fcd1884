import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenModal } from './FullScreenModal.js';
import { PhotoReview } from './PhotoReview.js';
import { Viewfinder } from './Viewfinder.js';

/** Photographs a page and reviews it. With `initialPage`, it starts at the review of that page. */
export const PhotoModal = ({ initialPage = null, onAccept, onClose }) => {
  const { t } = useTranslation('records');
  const [page, setPage] = useState(initialPage);

  const acceptPage = acceptedPage => {
    onAccept(acceptedPage);
    onClose();
  };

  return (
    <FullScreenModal
      title={t(page ? 'capture.reviewTitle' : 'capture.takePhoto')}
      onClose={onClose}
    >
      {page ? (
        <PhotoReview page={page} onAccept={acceptPage} onRetake={() => setPage(null)} />
      ) : (
        <Viewfinder onCapture={setPage} />
      )}
    </FullScreenModal>
  );
};
