import { StyleSheet, View } from 'react-native';

import { SPACING } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Column } from './Column.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/**
 * A row of `<Card isList>`: an `icon` or a `leading` element, a title with an `overline` above or
 * a `subtitle` below, and a `trailing` element. With `onPress`, `trailing` defaults to a chevron.
 */
export const ListRow = ({
  icon,
  leading,
  overline,
  title,
  subtitle,
  trailing,
  color,
  onPress,
  ...props
}) => {
  const Container = onPress ? Touchable : View;

  return (
    <Container style={styles.row} {...(onPress && { onPress })} {...props}>
      {icon && <Icon name={icon} color={color ?? 'secondaryText'} />}
      {leading}
      <Column fill>
        {Boolean(overline) && (
          <AppText variant="caption" color="secondaryText">
            {overline}
          </AppText>
        )}
        <AppText variant="strong" color={color}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" color="secondaryText" />)}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.md,
  },
});
