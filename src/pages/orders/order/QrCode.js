import qrcode from 'qrcode-generator';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { COLORS } from '../../../styles/tokens.js';

/** Scanners need a blank margin of four modules. */
const MARGIN_MODULE_COUNT = 4;

const buildQrPath = text => {
  const code = qrcode(0, 'M');
  code.addData(text);
  code.make();
  const indexes = [...Array(code.getModuleCount()).keys()];
  const squares = indexes.flatMap(row =>
    indexes
      .filter(column => code.isDark(row, column))
      .map(column => `M${column + MARGIN_MODULE_COUNT} ${row + MARGIN_MODULE_COUNT}h1v1h-1z`)
  );
  return { path: squares.join(''), width: indexes.length + 2 * MARGIN_MODULE_COUNT };
};

/** Draws ASCII `text` as a QR code. */
export const QrCode = memo(({ text, label, size = 220 }) => {
  const { path, width } = buildQrPath(text);

  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={size} height={size} viewBox={`0 0 ${width} ${width}`}>
        <Path d={path} fill={COLORS.text} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', backgroundColor: COLORS.surface },
});
