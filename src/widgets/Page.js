import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '../hooks/useHardwareBack.js';
import { COLORS, SPACING } from '../styles/tokens.js';
import { Column } from './Column.js';
import { PageHeader } from './PageHeader.js';
import { SyncStatusBar } from './SyncStatusBar.js';

/**
 * The frame of every screen: header, sync status, content and a pinned `footer`, clear of the
 * system bars and the keyboard.
 *
 * `title`, `actions` and `toolbar` go to `PageHeader`, which `header` replaces. Content is padded
 * and scrolls; pass `isScrollable={false}` for a list or a full-bleed layout. `onBack`, for a page
 * with steps, takes over the header's arrow and Android's back button.
 */
export const Page = ({
  header,
  footer,
  isScrollable = true,
  offlineMessage,
  onBack,
  children,
  ...headerProps
}) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const canGoBack = !isTab && navigation.canGoBack();
  useHardwareBack(onBack);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {header ?? (
        <PageHeader
          onBack={onBack ?? (canGoBack ? navigation.goBack : undefined)}
          {...headerProps}
        />
      )}
      <SyncStatusBar offlineMessage={offlineMessage} />
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <Column fill>{children}</Column>
      )}
      {footer && (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      )}
      {!isTab && <View style={[{ height: insets.bottom }, footer && styles.footerInset]} />}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.background },
  content: { gap: SPACING.md, padding: SPACING.lg },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.divider,
    backgroundColor: COLORS.surface,
  },
  footerInset: { backgroundColor: COLORS.surface },
});
