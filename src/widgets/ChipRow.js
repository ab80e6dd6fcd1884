import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../styles/tokens.js';

/** Chips that scroll sideways. Inside a padded container, it extends to the screen's edges. */
export const ChipRow = ({ children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroll}
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

// Android drops touches outside a ScrollView, so the padding holds the chips' hit slop.
const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -6 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 6 },
});
