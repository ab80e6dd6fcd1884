import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../styles/tokens.js';

/** `fraction` is from 0 to 1. */
export const ProgressBar = ({ fraction, label }) => {
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: COLORS.divider },
  bar: { height: 8, backgroundColor: COLORS.primary },
});
