import { Circle, G, Path, Rect } from 'react-native-svg';

import { COLORS } from '../../styles/tokens.js';
import { ACCENT, OUTLINE } from './strokes.js';

export const CARE_DRAWINGS = {
  ambulance: () => (
    <G>
      <Rect x="22" y="11" width="9" height="8" rx="3" fill={COLORS.error} />
      <Path d="M9 18h32l10 13 6 3v13H6V21a3 3 0 0 1 3-3z" fill={COLORS.surface} {...OUTLINE} />
      <Path d="M39 23l7 9h-7z" fill={COLORS.text} />
      <Path
        d="M11 33h6l3-8 5 13 3-6h6"
        fill="none"
        stroke={COLORS.error}
        strokeWidth="3"
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle cx="18" cy="48" r="6" fill={COLORS.text} />
      <Circle cx="45" cy="48" r="6" fill={COLORS.text} />
      <Circle cx="18" cy="48" r="2" fill={COLORS.surface} />
      <Circle cx="45" cy="48" r="2" fill={COLORS.surface} />
    </G>
  ),
  labFlask: () => (
    <G>
      <Path d="M26 9v17L13 49a4 4 0 0 0 4 7h30a4 4 0 0 0 4-7L38 26V9z" fill={COLORS.surface} />
      <Path d="M19.5 38h25L51 49a4 4 0 0 1-4 7H17a4 4 0 0 1-4-7z" fill={COLORS.illustration} />
      <Path
        d="M26 9v17L13 49a4 4 0 0 0 4 7h30a4 4 0 0 0 4-7L38 26V9M22 9h20"
        fill="none"
        {...OUTLINE}
      />
      <Circle cx="28" cy="47" r="3" fill={COLORS.surface} />
      <Circle cx="37" cy="44" r="2" fill={COLORS.illustrationTint} />
    </G>
  ),
  mortar: () => (
    <G>
      <Path d="M10 34h44c0 11-8 20-22 20S10 45 10 34z" fill={COLORS.surface} {...OUTLINE} />
      <Path d="M32 32C29 18 37 9 50 9c1 13-6 22-18 23z" fill={COLORS.illustration} />
      <Path d="M29 32c-10 0-15-6-15-14 9 0 15 5 15 14z" fill={COLORS.illustrationTint} />
      <Path d="M31 34l11-16" {...OUTLINE} />
    </G>
  ),
  record: () => (
    <G>
      <Rect x="20" y="7" width="32" height="42" rx="4" fill={COLORS.illustrationTint} />
      <Rect x="12" y="13" width="34" height="44" rx="4" fill={COLORS.surface} {...OUTLINE} />
      <Path d="M17 31h6l3-7 5 13 3-6h7" {...ACCENT} />
      <Path d="M19 44h20M19 50h12" {...OUTLINE} />
    </G>
  ),
  stethoscope: () => (
    <G>
      <Path
        d="M16 10v14a12 12 0 0 0 24 0V10"
        fill="none"
        stroke={COLORS.text}
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Path
        d="M28 36v7a11 11 0 0 0 22 0v-5"
        fill="none"
        stroke={COLORS.illustration}
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Circle cx="50" cy="31" r="7" fill={COLORS.surface} {...OUTLINE} />
      <Circle cx="50" cy="31" r="3" fill={COLORS.illustration} />
      <Circle cx="16" cy="10" r="3.5" fill={COLORS.illustration} />
      <Circle cx="40" cy="10" r="3.5" fill={COLORS.illustration} />
    </G>
  ),
  hospital: () => (
    <G>
      <Path d="M7 29h50v26H7z" fill={COLORS.illustrationTint} {...OUTLINE} />
      <Rect x="18" y="10" width="28" height="45" rx="3" fill={COLORS.surface} {...OUTLINE} />
      <Path d="M27 17v12M37 17v12M27 23h10" {...ACCENT} />
      <Path d="M27 55V42h10v13z" fill={COLORS.illustration} {...OUTLINE} />
      <Path d="M24 35h3M37 35h3M11 37h3M50 37h3" fill="none" {...OUTLINE} />
    </G>
  ),
  calendar: () => (
    <G>
      <Rect x="10" y="13" width="44" height="42" rx="5" fill={COLORS.surface} {...OUTLINE} />
      <Path
        d="M10 25v-7a5 5 0 0 1 5-5h34a5 5 0 0 1 5 5v7z"
        fill={COLORS.illustration}
        {...OUTLINE}
      />
      <Path d="M21 8v9M43 8v9" fill="none" {...OUTLINE} />
      <Path d="M23 40l6 6 12-12" {...ACCENT} />
    </G>
  ),
  alarm: () => (
    <G>
      <Path
        d="M9 21a10 10 0 0 1 13-11zM55 21a10 10 0 0 0-13-11z"
        fill={COLORS.illustration}
        {...OUTLINE}
      />
      <Path d="M19 51l-4 6M45 51l4 6" fill="none" {...OUTLINE} />
      <Circle cx="32" cy="35" r="20" fill={COLORS.surface} {...OUTLINE} />
      <Circle cx="32" cy="35" r="14" fill={COLORS.illustrationTint} />
      <Path d="M32 25v10l7 5" fill="none" {...OUTLINE} />
    </G>
  ),
  chat: () => (
    <G>
      <Path
        d="M29 27h22a5 5 0 0 1 5 5v13a5 5 0 0 1-5 5v7l-8-7H29a5 5 0 0 1-5-5V32a5 5 0 0 1 5-5z"
        fill={COLORS.illustration}
        {...OUTLINE}
      />
      <Path
        d="M13 10h26a5 5 0 0 1 5 5v16a5 5 0 0 1-5 5H22l-9 8v-8a5 5 0 0 1-5-5V15a5 5 0 0 1 5-5z"
        fill={COLORS.surface}
        {...OUTLINE}
      />
      <Path d="M16 19h20M16 27h12" fill="none" {...OUTLINE} />
    </G>
  ),
  video: () => (
    <G>
      <Path d="M43 28l14-8v25l-14-8z" fill={COLORS.illustration} {...OUTLINE} />
      <Rect x="7" y="16" width="37" height="33" rx="6" fill={COLORS.surface} {...OUTLINE} />
      <Circle cx="25.5" cy="28" r="5" fill={COLORS.illustration} />
      <Path d="M15 44a10.5 9 0 0 1 21 0z" fill={COLORS.illustrationTint} />
    </G>
  ),
  family: () => (
    <G>
      <Circle cx="24" cy="19" r="9" fill={COLORS.surface} {...OUTLINE} />
      <Path d="M8 54v-6a16 16 0 0 1 32 0v6z" fill={COLORS.illustration} {...OUTLINE} />
      <Circle cx="45" cy="31" r="7" fill={COLORS.surface} {...OUTLINE} />
      <Path d="M33 54v-1a12 12 0 0 1 24 0v1z" fill={COLORS.illustrationTint} {...OUTLINE} />
    </G>
  ),
};
