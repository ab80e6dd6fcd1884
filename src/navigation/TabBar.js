import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../styles/tokens.js';
import { AppText } from '../widgets/AppText.js';
import { Icon } from '../widgets/Icon.js';
import { Touchable } from '../widgets/Touchable.js';

export const TabBar = ({ state, navigation, insets, icons }) => {
  const { t } = useTranslation();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={icons[name]} color={color} />
            </View>
            <AppText variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
              {t(`tabs.${name}`)}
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
  selectedPill: { backgroundColor: COLORS.primaryTint },
});
