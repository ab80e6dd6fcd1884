import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A labelled action in a page's header. Its text scales less, to leave room for the title. */
export const HeaderLink = ({ icon, label, onPress }) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.link}>
    <Icon name={icon} size={20} color="primary" />
    <AppText variant="strong" color="primary" maxFontSizeMultiplier={1.1}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '60%',
    minHeight: TOUCH_TARGET,
    paddingRight: SPACING.md,
  },
});
