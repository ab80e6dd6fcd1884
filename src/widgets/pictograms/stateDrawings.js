import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { COLORS } from '../../styles/tokens.js';
import { ACCENT, OUTLINE } from './strokes.js';

export const STATE_DRAWINGS = {
  cart: () => (
    <G>
      <Rect x="25" y="10" width="12" height="16" rx="3" fill={COLORS.illustration} {...OUTLINE} />
      <Rect
        x="39"
        y="14"
        width="10"
        height="12"
        rx="2"
        fill={COLORS.illustrationTint}
        {...OUTLINE}
      />
      <Path d="M16 23h40l-5 19H21z" fill={COLORS.surface} {...OUTLINE} />
      <Path d="M6 14h8l8 34h28M29 29v7M36 29v7M43 29v7" fill="none" {...OUTLINE} />
      <Circle cx="26" cy="55" r="3.5" fill={COLORS.text} />
      <Circle cx="46" cy="55" r="3.5" fill={COLORS.text} />
    </G>
  ),
  parcel: () => (
    <G>
      <Path d="M10 20l22 10v27L10 46z" fill={COLORS.surface} {...OUTLINE} />
      <Path d="M54 20L32 30v27l22-11z" fill={COLORS.illustrationTint} {...OUTLINE} />
      <Path d="M32 9l22 11-22 10-22-10z" fill={COLORS.surface} {...OUTLINE} />
      <Path d="M18 16l7-3.5 22 11v9l-7 3v-9z" fill={COLORS.illustration} {...OUTLINE} />
    </G>
  ),
  search: () => (
    <G>
      <Path d="M39 43l4-4 13 12a3 3 0 0 1-5 5z" fill={COLORS.illustration} {...OUTLINE} />
      <Circle cx="27" cy="27" r="18" fill={COLORS.surface} {...OUTLINE} />
      <Circle cx="27" cy="27" r="12" fill={COLORS.illustrationTint} />
      <Path
        d="M20 26a8 8 0 0 1 7-7"
        fill="none"
        stroke={COLORS.surface}
        strokeWidth="3"
        strokeLinecap="round"
      />
    </G>
  ),
  offline: () => (
    <G>
      <Path
        d="M18 47a11 11 0 0 1-1-22 15 15 0 0 1 29 1 10.5 10.5 0 0 1 1 21z"
        fill={COLORS.surface}
        {...OUTLINE}
      />
      <Path
        d="M14 12l37 43"
        fill="none"
        stroke={COLORS.illustration}
        strokeWidth="4"
        strokeLinecap="round"
      />
    </G>
  ),
  warning: () => (
    <G>
      <Path
        d="M28 12a4.5 4.5 0 0 1 8 0l20 35a4.5 4.5 0 0 1-4 7H12a4.5 4.5 0 0 1-4-7z"
        fill={COLORS.surface}
        {...OUTLINE}
      />
      <Path
        d="M32 24v14"
        fill="none"
        stroke={COLORS.illustration}
        strokeWidth="5"
        strokeLinecap="round"
      />
      <Circle cx="32" cy="46" r="3" fill={COLORS.illustration} />
    </G>
  ),
  bell: () => (
    <G>
      <Circle cx="32" cy="50" r="6" fill={COLORS.illustration} {...OUTLINE} />
      <Path d="M32 7v5M11 48l6-9V27a15 15 0 0 1 30 0v12l6 9z" fill={COLORS.surface} {...OUTLINE} />
      <Circle cx="46" cy="16" r="7" fill={COLORS.illustration} />
    </G>
  ),
  location: () => (
    <G>
      <Ellipse cx="32" cy="53" rx="17" ry="5" fill={COLORS.illustrationTint} />
      <Path
        d="M32 53C21 41 15 33 15 25a17 17 0 0 1 34 0c0 8-6 16-17 28z"
        fill={COLORS.illustration}
        {...OUTLINE}
      />
      <Circle cx="32" cy="25" r="7" fill={COLORS.surface} {...OUTLINE} />
    </G>
  ),
  shield: () => (
    <G>
      <Path
        d="M32 7l20 7v16c0 13-8 22-20 27-12-5-20-14-20-27V14z"
        fill={COLORS.surface}
        {...OUTLINE}
      />
      <Path d="M32 13l14 5v12c0 9-5 16-14 21z" fill={COLORS.illustrationTint} />
      <Path
        d="M23 31l7 7 12-13"
        fill="none"
        stroke={COLORS.illustration}
        strokeWidth="4"
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </G>
  ),
  checklist: () => (
    <G>
      <Rect x="13" y="11" width="38" height="46" rx="4" fill={COLORS.surface} {...OUTLINE} />
      <Rect x="24" y="7" width="16" height="8" rx="2" fill={COLORS.illustration} {...OUTLINE} />
      <Path d="M19 28l3 3 5-6M19 43l3 3 5-6" {...ACCENT} />
      <Path d="M33 28h12M33 43h12" fill="none" {...OUTLINE} />
    </G>
  ),
};
