import { MAX_PAGE_COUNT } from '@kushal/domain/records/files.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../styles/tokens.js';
import { encodeDataUri } from '../../utilities/dataUri.js';
import { preparePage } from '../../utilities/preparePage.js';
import { reportAppError } from '../../utilities/toAppError.js';
import { AppText } from '../AppText.js';
import { BottomSheet } from '../BottomSheet.js';
import { Button } from '../Button.js';
import { FileModal } from '../files/FileModal.js';
import { PageThumbnail } from '../files/PageThumbnail.js';
import { PhotoModal } from '../files/PhotoModal.js';
import { ProgressBar } from '../ProgressBar.js';
import { Row } from '../Row.js';
import { Field } from './Field.js';

/** A photo may exceed the upload limit before it is compressed. */
const MAX_PICKED_BYTES = 30 * 1024 * 1024;

const UploadSheet = ({ progress, onCancel }) => {
  const { t } = useTranslation('records');

  return (
    <BottomSheet
      isVisible={progress !== null}
      title={t('upload.title')}
      onClose={onCancel}
      footer={<Button variant="text" label={t('upload.stop')} onPress={onCancel} />}
    >
      <ProgressBar fraction={progress} label={t('upload.title')} />
      <AppText color="secondaryText">
        {t('upload.progress', { percent: Math.round(progress * 100) })}
      </AppText>
    </BottomSheet>
  );
};

/**
 * Photographs or picks the pages of `upload`, a result of `usePageUpload`, and shows the progress
 * of their upload. `initialSource`, camera or file, opens that source on mount.
 */
export const PagesField = ({ upload, label, error, initialSource }) => {
  const { t } = useTranslation('records');
  const { crashReporter, documentPicker, imageResizer } = useServices();
  const [isCameraOpen, setIsCameraOpen] = useState(initialSource === 'camera');
  const [openPage, setOpenPage] = useState(null);
  const [pickError, setPickError] = useState(null);
  const { pages } = upload;

  const addPickedFile = async () => {
    const file = await documentPicker.pickFile({ kind: 'record', maxBytes: MAX_PICKED_BYTES });
    if (file) upload.addPage(await preparePage(file.bytes, imageResizer));
  };

  const pickFile = () =>
    addPickedFile().then(
      () => setPickError(null),
      failure => setPickError(reportAppError(failure, crashReporter))
    );

  const pickInitialFile = useEffectEvent(pickFile);
  useEffect(() => {
    if (initialSource === 'file') pickInitialFile();
  }, [initialSource]);

  const openCamera = () => {
    setPickError(null);
    setIsCameraOpen(true);
  };

  const closePage = () => setOpenPage(null);

  return (
    <Field
      label={label ?? t('capture.pages')}
      hint={t('capture.limits', { limit: MAX_PAGE_COUNT })}
      error={pickError ?? error}
    >
      {pages.length > 0 && (
        <Row wrap style={styles.thumbnails}>
          {pages.map((page, index) => (
            <PageThumbnail
              key={page.id}
              page={page}
              number={index + 1}
              onPress={() => setOpenPage(page)}
              onRemove={() => upload.removePage(page.id)}
            />
          ))}
        </Row>
      )}
      {pages.length < MAX_PAGE_COUNT && (
        <Row wrap>
          <Button
            fill
            variant="outlined"
            icon="camera-outline"
            label={t('capture.takePhoto')}
            onPress={openCamera}
          />
          <Button
            fill
            variant="outlined"
            icon="paperclip"
            label={t('capture.chooseFile')}
            onPress={pickFile}
          />
        </Row>
      )}
      {isCameraOpen && (
        <PhotoModal onAccept={upload.addPage} onClose={() => setIsCameraOpen(false)} />
      )}
      {openPage?.previewUri && (
        <PhotoModal
          initialPage={openPage}
          onAccept={page => upload.replacePage(openPage.id, page)}
          onClose={closePage}
        />
      )}
      {openPage && !openPage.previewUri && (
        <FileModal
          uri={encodeDataUri(openPage.bytes, openPage.mime)}
          title={t('capture.page', { number: pages.indexOf(openPage) + 1 })}
          onClose={closePage}
        />
      )}
      <UploadSheet progress={upload.progress} onCancel={upload.cancelUpload} />
    </Field>
  );
};

const styles = StyleSheet.create({
  thumbnails: { marginBottom: SPACING.sm },
});
