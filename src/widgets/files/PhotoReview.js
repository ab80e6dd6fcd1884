import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices.js';
import { preparePage } from '../../utilities/preparePage.js';
import { Button } from '../Button.js';
import { Row } from '../Row.js';
import { ModalFooter } from './FullScreenModal.js';
import { ZoomableImage } from './ZoomableImage.js';

/** Lets the user check and rotate the image `page`. `onAccept` gets the rotated page. */
export const PhotoReview = ({ page, onAccept, onRetake }) => {
  const { t } = useTranslation('records');
  const { imageResizer } = useServices();
  const [rotated, setRotated] = useState({ page, degrees: 0 });

  // Each rotation starts from the first encoding, so the loss of quality does not add up.
  const rotatePage = async () => {
    const degrees = (rotated.degrees + 90) % 360;
    setRotated({
      page: degrees === 0 ? page : await preparePage(page.bytes, imageResizer, degrees),
      degrees,
    });
  };

  return (
    <>
      <ZoomableImage
        key={rotated.page.id}
        uri={rotated.page.previewUri}
        label={t('capture.reviewTitle')}
      />
      <ModalFooter>
        <Row wrap>
          <Button
            fill
            variant="outlined"
            icon="camera-retake-outline"
            label={t('capture.retake')}
            onPress={onRetake}
          />
          <Button
            fill
            variant="outlined"
            icon="rotate-right"
            label={t('capture.rotate')}
            onPress={rotatePage}
          />
        </Row>
        <Button label={t('capture.usePhoto')} onPress={async () => onAccept(rotated.page)} />
      </ModalFooter>
    </>
  );
};
