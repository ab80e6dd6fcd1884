import { useWindowDimensions } from 'react-native';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** Returns whether the system's text is too large for text and a control to share a row. */
export const useIsTextLarge = () => useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
