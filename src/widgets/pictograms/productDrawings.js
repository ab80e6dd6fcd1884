import { Circle, G, Path, Rect } from 'react-native-svg';

import { COLORS } from '../../styles/tokens.js';
import { OUTLINE } from './strokes.js';

export const PRODUCT_DRAWINGS = {
  capsule: () => (
    <G>
      <G transform="rotate(40 28 30)">
        <Rect x="18" y="6" width="20" height="48" rx="10" fill={COLORS.surface} />
        <Path d="M18 30V16a10 10 0 0 1 20 0v14z" fill={COLORS.illustration} />
        <Rect x="18" y="6" width="20" height="48" rx="10" fill="none" {...OUTLINE} />
      </G>
      <Circle cx="47" cy="47" r="9" fill={COLORS.illustrationTint} {...OUTLINE} />
      <Path d="M42 52l10-10" {...OUTLINE} />
    </G>
  ),
  tabletStrip: () => (
    <G>
      <G transform="rotate(-14 32 32)">
        <Rect x="16" y="8" width="32" height="48" rx="6" fill={COLORS.surface} {...OUTLINE} />
        <Circle cx="25.5" cy="18" r="4.5" fill={COLORS.illustration} />
        <Circle cx="38.5" cy="18" r="4.5" fill={COLORS.illustration} />
        <Circle cx="25.5" cy="32" r="4.5" fill={COLORS.illustration} />
        <Circle cx="38.5" cy="32" r="4.5" fill={COLORS.illustration} />
        <Circle cx="25.5" cy="46" r="4.5" fill={COLORS.illustration} />
        <Circle cx="38.5" cy="46" r="4.5" fill={COLORS.illustrationTint} />
      </G>
    </G>
  ),
  syrupBottle: () => (
    <G>
      <Path
        d="M26 16h12v3c5 2 8 5 8 10v23a5 5 0 0 1-5 5H23a5 5 0 0 1-5-5V29c0-5 3-8 8-10z"
        fill={COLORS.illustration}
        {...OUTLINE}
      />
      <Rect x="24" y="7" width="16" height="9" rx="2" fill={COLORS.surface} {...OUTLINE} />
      <Rect x="18" y="32" width="28" height="17" fill={COLORS.surface} {...OUTLINE} />
      <Path d="M32 36v9M27.5 40.5h9" stroke={COLORS.illustration} strokeWidth="3" />
    </G>
  ),
  injection: () => (
    <G>
      <G transform="rotate(45 32 32)">
        <Path d="M32 47v16M32 4v10M25 4h14" fill="none" {...OUTLINE} />
        <Rect x="25" y="14" width="14" height="33" rx="3" fill={COLORS.surface} {...OUTLINE} />
        <Path
          d="M25 30h14v14a3 3 0 0 1-3 3h-8a3 3 0 0 1-3-3z"
          fill={COLORS.illustration}
          {...OUTLINE}
        />
        <Path d="M21 14h22M25 20h5M25 25h5" fill="none" {...OUTLINE} />
      </G>
    </G>
  ),
  tube: () => (
    <G>
      <G transform="rotate(20 32 32)">
        <Path d="M19 8h26l-5 39H24z" fill={COLORS.surface} {...OUTLINE} />
        <Path d="M21 22h22l-2 15H23z" fill={COLORS.illustration} {...OUTLINE} />
        <Rect
          x="26"
          y="47"
          width="12"
          height="10"
          rx="2"
          fill={COLORS.illustrationTint}
          {...OUTLINE}
        />
        <Path d="M20 13h24" fill="none" {...OUTLINE} />
      </G>
    </G>
  ),
  drops: () => (
    <G>
      <Path d="M23 22l3-14h4l3 14z" fill={COLORS.surface} {...OUTLINE} />
      <Rect
        x="20"
        y="22"
        width="16"
        height="6"
        rx="1"
        fill={COLORS.illustrationTint}
        {...OUTLINE}
      />
      <Rect x="15" y="28" width="26" height="29" rx="6" fill={COLORS.surface} {...OUTLINE} />
      <Path d="M15 37h26v11H15z" fill={COLORS.illustration} {...OUTLINE} />
      <Path d="M49 12c4 6 6 8 6 11a6 6 0 0 1-12 0c0-3 2-5 6-11z" fill={COLORS.illustration} />
    </G>
  ),
  inhaler: () => (
    <G>
      <Rect x="19" y="7" width="14" height="16" rx="3" fill={COLORS.surface} {...OUTLINE} />
      <Path d="M16 19h20v21h9v16H24a8 8 0 0 1-8-8z" fill={COLORS.illustration} {...OUTLINE} />
      <Rect x="43" y="40" width="8" height="16" rx="2" fill={COLORS.surface} {...OUTLINE} />
      <Circle cx="56" cy="43" r="2" fill={COLORS.illustrationTint} />
      <Circle cx="58" cy="51" r="2.5" fill={COLORS.illustrationTint} />
    </G>
  ),
  cosmetic: () => (
    <G>
      <Path d="M24 19v-9M18 10h15l3 3" fill="none" {...OUTLINE} />
      <Rect x="13" y="19" width="22" height="37" rx="6" fill={COLORS.illustration} {...OUTLINE} />
      <Rect x="18" y="31" width="12" height="14" rx="2" fill={COLORS.surface} />
      <Rect x="31" y="41" width="23" height="15" rx="4" fill={COLORS.surface} {...OUTLINE} />
      <Rect
        x="30"
        y="35"
        width="25"
        height="7"
        rx="2"
        fill={COLORS.illustrationTint}
        {...OUTLINE}
      />
    </G>
  ),
  equipment: () => (
    <G>
      <Path d="M40 26c9-2 13 3 13 11" fill="none" {...OUTLINE} />
      <Rect x="8" y="13" width="33" height="40" rx="6" fill={COLORS.surface} {...OUTLINE} />
      <Rect x="13" y="18" width="23" height="17" rx="2" fill={COLORS.illustrationTint} />
      <Path d="M15 27h5l2-5 4 9 2-4h6" fill="none" {...OUTLINE} />
      <Circle cx="24.5" cy="44" r="4.5" fill={COLORS.illustration} />
      <Rect x="47" y="37" width="12" height="17" rx="6" fill={COLORS.illustration} {...OUTLINE} />
    </G>
  ),
};
