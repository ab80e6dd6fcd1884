import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { ToastContext } from '../hooks/useToast.js';
import { RADII, SPACING } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Row } from './Row.js';
import { Touchable } from './Touchable.js';

const DURATION_MS = 6000;

/** Clears a page's pinned action and the tab bar. */
const BOTTOM_OFFSET = 76;

/** Provides `useToast` and shows the latest toast over its children. */
export const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);

  const runAction = () => {
    setToast(null);
    toast.onAction();
  };

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.message}
          visible
          duration={DURATION_MS}
          onDismiss={() => setToast(null)}
          wrapperStyle={styles.wrapper}
          style={styles.toast}
        >
          <Row gap="lg" justify="space-between">
            <AppText color="surface">{toast.message}</AppText>
            {toast.onAction && (
              <Touchable hitSlop={SPACING.lg} onPress={runAction}>
                <AppText variant="strong" color="illustrationTint">
                  {toast.actionLabel}
                </AppText>
              </Touchable>
            )}
          </Row>
        </Snackbar>
      )}
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  toast: { marginHorizontal: SPACING.lg, borderRadius: RADII.control },
});
