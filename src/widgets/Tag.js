import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONES } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** A short status. `tone` is a key of TONES. In a column, wrap it in a `Row` to keep it narrow. */
export const Tag = ({ label, icon, tone = 'info' }) => {
  const color = tone === 'neutral' ? 'secondaryText' : tone;

  return (
    <View style={[styles.tag, { backgroundColor: TONES[tone].tint }]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.tag,
  },
});
