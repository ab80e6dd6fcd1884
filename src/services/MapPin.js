import Svg, { Circle, Path } from 'react-native-svg';

import { COLORS } from '../styles/tokens.js';

const PIN_OUTLINE = 'M12 31C8 25 1 18.5 1 12a11 11 0 0 1 22 0c0 6.5-7 13-11 19z';

const PIN_STYLES = {
  hospital: { color: COLORS.error, glyph: 'M7.5 7H10v3.8h4V7h2.5v10H14v-3.9h-4V17H7.5z' },
  lab: { color: COLORS.info, glyph: 'M9.5 6h5v1.5h-1v3l3.5 6.5H7l3.5-6.5v-3h-1z' },
  ambulance: {
    color: COLORS.primary,
    glyph: 'M6 8h8v2h2.5l2 3v2.5H17V17h-2.5v-1.5h-5V17H7v-1.5H6z',
  },
  blood_bank: {
    color: COLORS.warning,
    glyph: 'M12 5.5c2 3 4 5.5 4 8a4 4 0 0 1-8 0c0-2.5 2-5 4-8z',
  },
};

const PLAIN_PIN_STYLE = { color: COLORS.primary, glyph: 'M12 8a4 4 0 0 1 0 8 4 4 0 0 1 0-8z' };

/** The marker of a facility of type `kind`. Its tip is at the bottom centre. */
export const MapPin = ({ kind, isSelected }) => {
  const { color, glyph } = PIN_STYLES[kind] ?? PLAIN_PIN_STYLE;
  const width = isSelected ? 36 : 24;
  return (
    <Svg width={width} height={(width * 4) / 3} viewBox="0 0 24 32">
      <Path d={PIN_OUTLINE} fill={color} stroke={COLORS.surface} />
      <Path d={glyph} fill={COLORS.surface} />
    </Svg>
  );
};

export const USER_DOT_SIZE = 36;

export const UserDot = () => (
  <Svg width={USER_DOT_SIZE} height={USER_DOT_SIZE} viewBox="0 0 36 36">
    <Circle cx={18} cy={18} r={18} fill={COLORS.info} opacity={0.18} />
    <Circle cx={18} cy={18} r={7} fill={COLORS.info} stroke={COLORS.surface} strokeWidth={3} />
  </Svg>
);
