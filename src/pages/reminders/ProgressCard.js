import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { COLORS } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Row } from '../../widgets/Row.js';

const SIZE = 68;
const STROKE_WIDTH = 7;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

/** A ring filled to `fraction` around `ringLabel`, beside a title and a subtitle. */
export const ProgressCard = ({ fraction, ringLabel, title, subtitle }) => (
  <Card accessible>
    <Row gap="lg">
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
          <Circle {...RING_PROPS} stroke={COLORS.successTint} />
          {fraction > 0 && (
            <Circle
              {...RING_PROPS}
              stroke={COLORS.success}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          )}
        </Svg>
        <AppText variant="strong" allowFontScaling={false}>
          {ringLabel}
        </AppText>
      </View>
      <Column fill>
        <AppText variant="subheading">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </Column>
    </Row>
  </Card>
);

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
