import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING, TONES } from '../styles/tokens.js';
import { Divider } from './Divider.js';
import { Touchable } from './Touchable.js';

const insertDividers = children =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

/**
 * A white card, or a tinted one with `tone`. `isList` draws a divider between its rows.
 * With `onPress` it is one control for a screen reader, so it must not contain another.
 */
export const Card = ({ tone, isList, onPress, style, children, ...props }) => {
  const Container = onPress ? Touchable : View;
  const toneStyle = tone && { backgroundColor: TONES[tone].tint, borderColor: TONES[tone].border };

  return (
    <Container
      style={[styles.card, isList && styles.list, toneStyle, style]}
      {...(onPress && { onPress })}
      {...props}
    >
      {isList ? insertDividers(children) : children}
    </Container>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.divider,
    backgroundColor: COLORS.surface,
  },
  list: { gap: 0, paddingVertical: 0 },
});
