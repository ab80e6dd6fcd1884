import { Children } from 'react';
import { StyleSheet } from 'react-native';

import { useIsTextLarge } from '../../hooks/useIsTextLarge.js';
import { Row } from '../Row.js';

/** Short fields side by side, or one below another with large text. Each child sets `fill`. */
export const FieldRow = ({ children }) => {
  const isTextLarge = useIsTextLarge();

  return (
    <Row wrap={isTextLarge} gap="md" align="flex-start">
      {Children.map(children, field => (
        <Row align="flex-start" style={isTextLarge ? styles.fullWidth : styles.sharedWidth}>
          {field}
        </Row>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({ fullWidth: { width: '100%' }, sharedWidth: { flex: 1 } });
