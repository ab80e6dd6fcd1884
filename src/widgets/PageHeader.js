import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Column } from './Column.js';
import { IconButton } from './IconButton.js';
import { Row } from './Row.js';

/** The white bar of a page. `title` is text or an element, such as a search field. */
export const PageHeader = ({ title, actions, toolbar, onBack }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="xs" style={styles.bar}>
        {onBack && <IconButton icon="arrow-left" label={t('actions.back')} onPress={onBack} />}
        <Column fill style={[!onBack && styles.firstItem, !actions && styles.lastItem]}>
          {typeof title === 'string' ? (
            <AppText variant="heading" maxFontSizeMultiplier={1.4}>
              {title}
            </AppText>
          ) : (
            title
          )}
        </Column>
        {actions}
      </Row>
      {toolbar && (
        <Column gap="md" style={styles.toolbar}>
          {toolbar}
        </Column>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: COLORS.divider,
    backgroundColor: COLORS.surface,
  },
  bar: { minHeight: 56, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xs },
  firstItem: { paddingLeft: SPACING.md },
  lastItem: { paddingRight: SPACING.md },
  toolbar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
