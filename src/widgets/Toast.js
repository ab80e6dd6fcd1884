import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SPACING } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Column } from './Column.js';
import { Row } from './Row.js';
import { Touchable } from './Touchable.js';

const DURATION_MS = 6000;

/** Larger text would cover the page. */
const MAX_FONT_SCALE = 1.4;

/** Clears a page's pinned action and the tab bar. */
const BOTTOM_OFFSET = 84;

/**
 * A message that dismisses itself, with an optional action. It is not Paper's Snackbar, because
 * that adds the whole icon table to the bundle.
 */
export const Toast = ({ toast, onDismiss }) => {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onDismiss, DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  const runAction = () => {
    onDismiss();
    toast.onAction();
  };

  return (
    <Surface elevation={2} style={[styles.toast, { bottom: BOTTOM_OFFSET + insets.bottom }]}>
      <Row gap="lg">
        <Column fill>
          <AppText color="surface" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {toast.message}
          </AppText>
        </Column>
        {toast.onAction && (
          <Touchable hitSlop={SPACING.lg} onPress={runAction}>
            <AppText
              variant="strong"
              color="illustrationTint"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {toast.actionLabel}
            </AppText>
          </Touchable>
        )}
      </Row>
    </Surface>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    right: SPACING.lg,
    left: SPACING.lg,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: COLORS.text,
  },
});
