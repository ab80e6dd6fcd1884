import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { COLORS, RADII, SPACING } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Column } from './Column.js';
import { ToastProvider } from './ToastProvider.js';

const SheetModal = ({ onClose, title, footer, isScrollable = true, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <ToastProvider>
        <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
          <Pressable
            role="button"
            aria-label={t('actions.close')}
            onPress={onClose}
            style={[styles.dismissArea, { minHeight: insets.top + SPACING.xxl }]}
          />
          <View
            style={[
              styles.sheet,
              !isScrollable && styles.tallSheet,
              { paddingBottom: insets.bottom },
            ]}
          >
            <View style={styles.handle} />
            {Boolean(title) && (
              <AppText variant="heading" style={styles.title}>
                {title}
              </AppText>
            )}
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <Column fill>{children}</Column>
            )}
            {footer && (
              <Column gap="xs" style={styles.footer}>
                {footer}
              </Column>
            )}
          </View>
        </KeyboardAvoidingView>
      </ToastProvider>
    </Modal>
  );
};

/**
 * A sheet over the page, closed by its backdrop and by Android's back button. Its children are
 * mounted only while `isVisible`. With `isScrollable={false}` it is tall and unpadded, for a list.
 */
export const BottomSheet = ({ isVisible, ...props }) =>
  isVisible ? <SheetModal {...props} /> : null;

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.scrim },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
  tallSheet: { height: '85%' },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    marginBottom: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.outline,
  },
  title: { flexShrink: 0, paddingHorizontal: SPACING.lg },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
