import { PDF_MIME } from '@kushal/domain/records/files.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';

import { useGetFileUrlQuery } from '../database/records/recordsApi.js';
import { COLORS, RADII, SPACING } from '../styles/tokens.js';
import { getDataUriMime } from '../utilities/dataUri.js';
import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { Column } from './Column.js';
import { ErrorNotice } from './ErrorNotice.js';
import { FileModal } from './files/FileModal.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Row } from './Row.js';
import { Tag } from './Tag.js';
import { Touchable } from './Touchable.js';

const FilePreview = ({ fileId, label, fileName }) => {
  const { t } = useTranslation('records');
  const {
    currentData: uri,
    error,
    isFetching,
    refetch,
  } = useGetFileUrlQuery(fileId, { refetchOnReconnect: false });
  const [isOpen, setIsOpen] = useState(false);

  if (error && !isFetching) {
    return <ErrorNotice error={error} onRetry={refetch} />;
  }
  if (!uri) {
    return (
      <Column style={[styles.frame, styles.imageFrame]}>
        <ActivityIndicator size="large" color={COLORS.primary} aria-label={t('loading')} />
      </Column>
    );
  }

  const isPdf = getDataUriMime(uri) === PDF_MIME;
  return (
    <>
      <Touchable
        aria-label={t('viewer.openPage', { label })}
        onPress={() => setIsOpen(true)}
        style={[styles.frame, !isPdf && styles.imageFrame]}
      >
        {isPdf ? (
          <Icon name="file-pdf-box" size={72} color="illustration" />
        ) : (
          <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
        )}
        <Row style={!isPdf && styles.imageHint}>
          <Tag
            tone="primary"
            icon={isPdf ? 'open-in-app' : 'magnify-plus-outline'}
            label={t(isPdf ? 'viewer.openPdf' : 'viewer.enlarge')}
          />
        </Row>
      </Touchable>
      {isOpen && (
        <FileModal uri={uri} title={label} fileName={fileName} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};

/**
 * Previews stored files one at a time, and opens one at full size. Only the visible file is
 * downloaded, and only into memory. With `fileName`, the user can save a copy.
 */
export const FileViewer = ({ fileIds, fileName }) => {
  const { t } = useTranslation('records');
  const [selectedIndex, setSelectedIndex] = useState(0);
  if (fileIds.length === 0) return null;

  const index = Math.min(selectedIndex, fileIds.length - 1);
  const label = t('viewer.pageOf', { number: index + 1, total: fileIds.length });

  return (
    <Card style={styles.card}>
      <FilePreview
        key={fileIds[index]}
        fileId={fileIds[index]}
        label={label}
        fileName={fileName && `${fileName}-${index + 1}`}
      />
      {fileIds.length > 1 && (
        <Row justify="space-between">
          <IconButton
            icon="chevron-left"
            color="primary"
            label={t('viewer.previousPage')}
            isDisabled={index === 0}
            onPress={() => setSelectedIndex(index - 1)}
          />
          <AppText variant="captionStrong" aria-live="polite">
            {label}
          </AppText>
          <IconButton
            icon="chevron-right"
            color="primary"
            label={t('viewer.nextPage')}
            isDisabled={index === fileIds.length - 1}
            onPress={() => setSelectedIndex(index + 1)}
          />
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.sm },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
    paddingVertical: SPACING.xl,
    borderRadius: RADII.tag,
    backgroundColor: COLORS.background,
  },
  imageFrame: { height: 300, backgroundColor: COLORS.divider },
  imageHint: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
