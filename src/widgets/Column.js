import { View } from 'react-native';

import { SPACING } from '../styles/tokens.js';

/** Lays children out vertically. `gap` is a key of SPACING; `fill` takes the remaining space. */
export const Column = ({ gap, align, fill, style, ...props }) => (
  <View style={[{ alignItems: align, gap: SPACING[gap] }, fill && { flex: 1 }, style]} {...props} />
);
