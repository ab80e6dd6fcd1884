import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnreadMessageCount } from '../pages/chat/useUnreadMessageCount.js';
import { CHAT_ROUTES } from '../routes/chat.js';
import { COLORS, RADII, SPACING } from '../styles/tokens.js';
import { AppText } from '../widgets/AppText.js';
import { CountBadge } from '../widgets/CountBadge.js';
import { Icon } from '../widgets/Icon.js';
import { Touchable } from '../widgets/Touchable.js';

export const TabBar = ({ state, navigation, insets, icons }) => {
  const { t } = useTranslation();
  const unreadMessageCount = useUnreadMessageCount({ skip: !(CHAT_ROUTES.DOCTOR_CHATS in icons) });

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondaryText';
        const count = name === CHAT_ROUTES.DOCTOR_CHATS ? unreadMessageCount : 0;
        const label = t(`tabs.${name}`);
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={count > 0 ? `${label}, ${t('chat:threads.unread', { count })}` : label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={icons[name]} color={color} />
              <CountBadge count={count} maximum={9} style={styles.badge} />
            </View>
            <AppText variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: COLORS.divider,
    backgroundColor: COLORS.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  pill: { width: 54, alignItems: 'center', paddingVertical: SPACING.xs, borderRadius: RADII.pill },
  badge: { position: 'absolute', top: -4, right: 2 },
  selectedPill: { backgroundColor: COLORS.primaryTint },
});
