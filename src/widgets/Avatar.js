import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../styles/tokens.js';
import { AppText } from './AppText.js';

/** Two Latin initials, or the first letter of a name in another script. */
const getInitials = name => {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  const isLatin = /^[a-z]/i.test(name.trim());
  return isLatin ? letters.slice(0, 2).join('').toUpperCase() : letters[0];
};

export const Avatar = ({ name, size = 44 }) => {
  const initials = getInitials(name ?? '');

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <AppText
        variant={size > 56 ? 'title' : 'subheading'}
        color="info"
        language={/^[A-Z]+$/.test(initials) ? 'en' : undefined}
        allowFontScaling={false}
      >
        {initials}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.infoTint,
  },
});
