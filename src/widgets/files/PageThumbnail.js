import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../../styles/tokens.js';
import { Icon } from '../Icon.js';
import { Touchable } from '../Touchable.js';

const PageImage = memo(({ uri }) => (
  <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
));

/** A page that is not saved yet, with a button that removes it. */
export const PageThumbnail = ({ page, number, onPress, onRemove }) => {
  const { t } = useTranslation('records');

  return (
    <View>
      <Touchable aria-label={t('capture.page', { number })} onPress={onPress} style={styles.tile}>
        {page.previewUri ? (
          <PageImage uri={page.previewUri} />
        ) : (
          <Icon name="file-pdf-box" size={48} color="illustration" />
        )}
      </Touchable>
      <Touchable
        aria-label={t('capture.removePage', { number })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeCircle}>
          <Icon name="close" size={18} color="surface" />
        </View>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: 90,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.surface,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 48,
    height: 48,
    alignItems: 'flex-end',
    padding: 4,
  },
  removeCircle: { padding: 4, borderRadius: RADII.pill, backgroundColor: COLORS.text },
});
