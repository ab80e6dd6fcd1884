import { View } from 'react-native';

import { SPACING } from '../styles/tokens.js';

/** Lays children out horizontally. `gap` is a key of SPACING. */
export const Row = ({ gap = 'sm', align = 'center', justify, wrap, style, ...props }) => (
  <View
    style={[
      {
        flexDirection: 'row',
        flexWrap: wrap ? 'wrap' : 'nowrap',
        alignItems: align,
        justifyContent: justify,
        gap: SPACING[gap],
      },
      style,
    ]}
    {...props}
  />
);
