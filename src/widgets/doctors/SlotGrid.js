import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING, TOUCH_TARGET } from '../../styles/tokens.js';
import { AppText } from '../AppText.js';
import { Touchable } from '../Touchable.js';

/** Slots in three columns. `formatLabel(start)` gives each its text. */
export const SlotGrid = ({ slots, selectedSlot, formatLabel, onSelect }) => (
  <View style={styles.grid}>
    {slots.map(slot => {
      const isSelected = slot.start === selectedSlot?.start;
      return (
        <View key={slot.start} style={styles.cell}>
          <Touchable
            aria-label={formatLabel(slot.start)}
            aria-selected={isSelected}
            onPress={() => onSelect(slot)}
            style={[styles.slot, isSelected && styles.selected]}
          >
            <AppText
              variant={isSelected ? 'strong' : 'body'}
              color={isSelected ? 'surface' : 'text'}
              align="center"
            >
              {formatLabel(slot.start)}
            </AppText>
          </Touchable>
        </View>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  slot: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.primary, backgroundColor: COLORS.primary },
});
