import { memo } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { RADII, TONES } from '../styles/tokens.js';
import { CARE_DRAWINGS } from './pictograms/careDrawings.js';
import { PRODUCT_DRAWINGS } from './pictograms/productDrawings.js';
import { STATE_DRAWINGS } from './pictograms/stateDrawings.js';

const DRAWINGS = { ...CARE_DRAWINGS, ...PRODUCT_DRAWINGS, ...STATE_DRAWINGS };

/** A decorative drawing from pictograms/. With `tone`, it sits on a tinted tile of `size`. */
export const Pictogram = memo(({ name, size = 48, tone }) => {
  const Drawing = DRAWINGS[name];
  const padding = tone ? size * 0.12 : 0;
  const tileStyle = tone && { borderRadius: RADII.control, backgroundColor: TONES[tone].tint };

  return (
    <View aria-hidden style={[{ width: size, height: size, padding }, tileStyle]}>
      <Svg width="100%" height="100%" viewBox="0 0 64 64">
        <Drawing />
      </Svg>
    </View>
  );
});
