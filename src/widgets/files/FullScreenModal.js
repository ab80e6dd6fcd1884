import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../../styles/tokens.js';
import { Column } from '../Column.js';
import { IconButton } from '../IconButton.js';
import { PageHeader } from '../PageHeader.js';
import { ToastProvider } from '../ToastProvider.js';

/** Covers the screen while it is mounted, for the camera and for a page at full size. */
export const FullScreenModal = ({ title, onClose, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const closeButton = <IconButton icon="close" label={t('actions.close')} onPress={onClose} />;

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <ToastProvider>
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
          <PageHeader title={title} actions={closeButton} />
          <Column fill style={styles.content}>
            {children}
          </Column>
          <Column style={{ height: insets.bottom }} />
        </KeyboardAvoidingView>
      </ToastProvider>
    </Modal>
  );
};

/** The actions below the content of a `FullScreenModal`. */
export const ModalFooter = ({ children }) => (
  <Column gap="sm" style={styles.footer}>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.surface },
  content: { backgroundColor: COLORS.background },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: COLORS.surface,
  },
});
