import { StyleSheet } from 'react-native';

import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Column } from './Column.js';
import { Row } from './Row.js';

/** A footer row with an amount and a green `note` beside the main button. It wraps for large text. */
export const AmountActionRow = ({ title, note, ...buttonProps }) => (
  <Row wrap>
    <Column style={styles.summary}>
      <AppText variant="emphasis" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      <AppText variant="caption" color="success" maxFontSizeMultiplier={1.5}>
        {note}
      </AppText>
    </Column>
    <Button style={styles.button} {...buttonProps} />
  </Row>
);

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1 },
  button: { flexGrow: 1, minWidth: 120 },
});
