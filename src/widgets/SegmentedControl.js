import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** Switches between two or three views. An option is `{ value, label, icon }`. */
export const SegmentedControl = ({ options, value, onChange }) => (
  <View role="tablist" style={styles.track}>
    {options.map(option => {
      const isSelected = option.value === value;
      const color = isSelected ? 'text' : 'secondaryText';
      return (
        <Touchable
          key={option.value}
          role="tab"
          aria-label={option.label}
          aria-selected={isSelected}
          hitSlop={SPACING.xs}
          onPress={() => onChange(option.value)}
          style={[styles.segment, isSelected && styles.selected]}
        >
          {option.icon && <Icon name={option.icon} size={18} color={color} />}
          <AppText variant="captionStrong" color={color} align="center" maxFontSizeMultiplier={1.5}>
            {option.label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: COLORS.infoTint,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
  },
  selected: { backgroundColor: COLORS.surface, boxShadow: '0 1px 3px rgba(30, 42, 58, 0.16)' },
});
