import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../styles/tokens.js';

/** One grey shape of a skeleton. By default it stands for a line of text. */
export const SkeletonBlock = ({ width, height = 12, radius = RADII.pill }) => (
  <View style={[styles.block, { width, height, borderRadius: radius }]} />
);

const styles = StyleSheet.create({ block: { backgroundColor: COLORS.divider } });
