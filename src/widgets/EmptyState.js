import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Column } from './Column.js';
import { Pictogram } from './Pictogram.js';

/** A pictogram, one sentence and the next action. Children are further actions. */
export const EmptyState = ({
  pictogram,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  children,
}) => (
  <Column gap="sm" align="center" style={styles.container}>
    <View style={styles.circle}>
      <Pictogram name={pictogram} size={104} />
    </View>
    <AppText variant="heading" align="center">
      {title}
    </AppText>
    {Boolean(message) && (
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
    )}
    <Column gap="xs" style={styles.actions}>
      {onAction && <Button label={actionLabel} icon={actionIcon} onPress={onAction} />}
      {children}
    </Column>
  </Column>
);

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xxl },
  circle: {
    width: 156,
    height: 156,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primaryTint,
  },
  actions: { minWidth: 220, maxWidth: '100%', marginTop: SPACING.md },
});
