import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../styles/tokens.js';
import { AppText } from '../AppText.js';
import { Card } from '../Card.js';
import { Column } from '../Column.js';
import { Icon } from '../Icon.js';
import { Row } from '../Row.js';

/** Figures side by side. Each is `{ value, label, icon?, color? }`. */
export const FigureRow = ({ figures, style }) => (
  <Card style={[styles.card, style]}>
    {figures.map(({ value, label, icon, color }, index) => (
      <Column
        key={label}
        fill
        align="center"
        accessible
        style={[styles.cell, index > 0 && styles.divided]}
      >
        <Row gap="xs">
          {icon && <Icon name={icon} size={18} color="star" />}
          <AppText variant="emphasis" color={color} align="center" maxFontSizeMultiplier={1.4}>
            {value}
          </AppText>
        </Row>
        <AppText variant="caption" color="secondaryText" align="center" maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      </Column>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.sm },
  cell: { paddingHorizontal: SPACING.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: COLORS.divider },
});
