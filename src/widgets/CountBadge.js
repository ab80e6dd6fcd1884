import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../styles/tokens.js';
import { AppText } from './AppText.js';

/** A count in a dark circle. It renders nothing for zero, and 9+ above `maximum` 9. */
export const CountBadge = ({ count, maximum = 99, style }) =>
  count > 0 && (
    <View style={[styles.badge, style]}>
      <AppText variant="label" color="surface" language="en" maxFontSizeMultiplier={1.2}>
        {count > maximum ? `${maximum}+` : count}
      </AppText>
    </View>
  );

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.text,
  },
});
