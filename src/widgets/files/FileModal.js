import { JPEG_MIME, PDF_MIME, PNG_MIME } from '@kushal/domain/records/files.js';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices.js';
import { useToast } from '../../hooks/useToast.js';
import { decodeDataUri, getDataUriMime } from '../../utilities/dataUri.js';
import { Button } from '../Button.js';
import { FullScreenModal, ModalFooter } from './FullScreenModal.js';
import { PdfViewer } from './PdfViewer.js';
import { ZoomableImage } from './ZoomableImage.js';

const EXTENSIONS = { [JPEG_MIME]: 'jpg', [PNG_MIME]: 'png', [PDF_MIME]: 'pdf' };

const SaveCopyButton = ({ uri, fileName }) => {
  const { t } = useTranslation('records');
  const { fileExporter } = useServices();
  const showToast = useToast();

  const saveCopy = async () => {
    const mime = getDataUriMime(uri);
    const name = `${fileName}.${EXTENSIONS[mime]}`;
    const isSaved = await fileExporter.saveFile({ name, mime, bytes: decodeDataUri(uri) });
    if (isSaved) showToast({ message: t('viewer.copySaved') });
  };

  return (
    <Button
      variant="outlined"
      icon="download-outline"
      label={t('viewer.saveCopy')}
      onPress={saveCopy}
    />
  );
};

/** Shows the image or PDF in `uri` at full size. With `fileName`, the user can save a copy. */
export const FileModal = ({ uri, title, fileName, onClose }) => (
  <FullScreenModal title={title} onClose={onClose}>
    {getDataUriMime(uri) === PDF_MIME ? (
      <PdfViewer uri={uri} />
    ) : (
      <ZoomableImage uri={uri} label={title} />
    )}
    {fileName && (
      <ModalFooter>
        <SaveCopyButton uri={uri} fileName={fileName} />
      </ModalFooter>
    )}
  </FullScreenModal>
);
