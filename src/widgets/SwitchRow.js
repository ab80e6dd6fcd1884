import { StyleSheet, View } from 'react-native';

import { usePressHandler } from '../hooks/usePressHandler.js';
import { COLORS, RADII } from '../styles/tokens.js';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';

/** A `ListRow` that toggles as a whole. `onChange(nextValue)` may return a promise. */
export const SwitchRow = ({ value, onChange, isDisabled, ...props }) => {
  const { handlePress, isPending } = usePressHandler(() => onChange(!value));

  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      aria-checked={value}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={handlePress}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.trackOn,
            (isPending || isDisabled) && styles.dimmed,
          ]}
        >
          <View style={styles.thumb}>
            {value && <Icon name="check" size={16} color="primary" />}
          </View>
        </View>
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: RADII.pill, backgroundColor: COLORS.secondaryText },
  trackOn: { alignItems: 'flex-end', backgroundColor: COLORS.primary },
  dimmed: { opacity: 0.5 },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
});
