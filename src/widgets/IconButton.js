import { StyleSheet } from 'react-native';

import { usePressHandler } from '../hooks/usePressHandler.js';
import { TOUCH_TARGET } from '../styles/tokens.js';
import { CountBadge } from './CountBadge.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** An icon with a full touch target. `label` is what a screen reader says. */
export const IconButton = ({ icon, label, onPress, color = 'text', count, isDisabled, style }) => {
  const { handlePress } = usePressHandler(onPress);

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={26} color={isDisabled ? 'outline' : color} />
      <CountBadge count={count} maximum={9} style={styles.badge} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: 3, right: 1 },
});
