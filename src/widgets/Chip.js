import { StyleSheet } from 'react-native';

import { COLORS, COMPACT_CONTROL_HEIGHT, RADII, SPACING, TOUCH_TARGET } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A filter or choice. A selected chip shows a check, or a cross when `isRemovable`. */
export const Chip = ({
  label,
  icon,
  isSelected = false,
  isRemovable,
  onPress,
  language,
  ...props
}) => {
  const color = isSelected ? 'primary' : 'text';
  const leadingIcon = icon ?? (isSelected && !isRemovable ? 'check' : null);

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={(TOUCH_TARGET - COMPACT_CONTROL_HEIGHT) / 2}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
      {...props}
    >
      {leadingIcon && <Icon name={leadingIcon} size={17} color={color} />}
      <AppText variant={isSelected ? 'captionStrong' : 'caption'} color={color} language={language}>
        {label}
      </AppText>
      {isSelected && isRemovable && <Icon name="close" size={17} color={color} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: COMPACT_CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.primary, backgroundColor: COLORS.primaryTint },
});
