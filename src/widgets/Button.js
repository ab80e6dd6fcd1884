import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePressHandler } from '../hooks/usePressHandler.js';
import { COLORS, COMPACT_CONTROL_HEIGHT, RADII, SPACING, TOUCH_TARGET } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const getColors = (variant, tone, isDisabled) => {
  const accent = isDisabled ? 'secondaryText' : tone;
  if (variant === 'text') return { content: accent, fill: 'transparent', border: 'transparent' };
  if (isDisabled) return { content: accent, fill: 'divider', border: 'divider' };
  if (variant === 'outlined') return { content: accent, fill: 'surface', border: accent };
  return { content: 'surface', fill: accent, border: accent };
};

/**
 * `variant` is filled, outlined or text, and `tone` is primary or error. When `onPress` returns a
 * promise, the button shows progress, ignores further presses and toasts a rejection. `fill`
 * shares a row's width with its neighbours.
 */
export const Button = ({
  label,
  icon,
  onPress,
  variant = 'filled',
  tone = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  fill,
  style,
  ...props
}) => {
  const { handlePress, isPending } = usePressHandler(onPress);
  const isBusy = Boolean(isLoading) || isPending;
  const colors = getColors(variant, tone, isDisabled);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isCompact ? (TOUCH_TARGET - COMPACT_CONTROL_HEIGHT) / 2 : 0}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'text' && styles.text,
        fill && styles.fill,
        { backgroundColor: COLORS[colors.fill], borderColor: COLORS[colors.border] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator size="small" color={COLORS[colors.content]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 20} color={colors.content} />}
      <AppText
        variant={isCompact ? 'captionStrong' : 'strong'}
        color={colors.content}
        align="center"
        maxFontSizeMultiplier={isCompact ? 1.5 : 2}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  compact: { minHeight: COMPACT_CONTROL_HEIGHT, paddingHorizontal: SPACING.md, gap: 6 },
  text: { paddingHorizontal: SPACING.xs },
  fill: { flexGrow: 1, flexShrink: 1 },
});
