import MaterialCommunityIcon from 'react-native-vector-icons/MaterialCommunityIcons.js';

import { COLORS } from '../styles/tokens.js';

/** A decorative Material Community icon. `color` is a key of COLORS. */
export const Icon = ({ name, size = 22, color = 'text', style }) => (
  <MaterialCommunityIcon name={name} size={size} color={COLORS[color]} style={style} aria-hidden />
);
