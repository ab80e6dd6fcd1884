import { StyleSheet } from 'react-native';

import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Column } from './Column.js';
import { Row } from './Row.js';

/** A footer row with an amount and a green `note` beside the main button, which takes the rest. */
export const AmountActionRow = ({ title, note, ...buttonProps }) => (
  <Row gap="md" justify="space-between">
    <Column style={styles.summary}>
      <AppText variant="emphasis">{title}</AppText>
      <AppText variant="caption" color="success">
        {note}
      </AppText>
    </Column>
    <Button style={styles.button} {...buttonProps} />
  </Row>
);

const styles = StyleSheet.create({
  summary: { flexShrink: 1 },
  button: { minWidth: '46%', maxWidth: '60%' },
});
