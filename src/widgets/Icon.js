import { createIconSet } from 'react-native-vector-icons/index.js';

import { COLORS } from '../styles/tokens.js';
import glyphs from './iconGlyphs.json';

/** Holds only the icons in use. After using a new one, run `npm run icons:build`. */
const MaterialCommunityIcon = createIconSet(
  glyphs,
  'Material Design Icons',
  'MaterialCommunityIcons.ttf'
);

/** A decorative Material Community icon. `color` is a key of COLORS. */
export const Icon = ({ name, size = 22, color = 'text', style }) => (
  <MaterialCommunityIcon name={name} size={size} color={COLORS[color]} style={style} aria-hidden />
);
