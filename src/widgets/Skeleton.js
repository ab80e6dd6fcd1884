import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../styles/tokens.js';
import { Card } from './Card.js';
import { Column } from './Column.js';
import { Row } from './Row.js';

const Block = ({ width, height = 12, radius = RADII.pill }) => (
  <View style={[styles.block, { width, height, borderRadius: radius }]} />
);

/**
 * Placeholder cards while content loads. `leading` is circle, square or none, and `hasFooter`
 * adds a line with a button.
 */
export const Skeleton = ({ count = 4, leading = 'square', hasFooter = false }) => {
  const { t } = useTranslation();
  const opacities = Array.from({ length: count }, (_, index) => 1 - (0.7 * index) / count);

  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('loading')}>
      {opacities.map(opacity => (
        <Card key={opacity} style={{ opacity }}>
          <Row gap="md" style={styles.content}>
            {leading !== 'none' && (
              <Block
                width={52}
                height={52}
                radius={leading === 'circle' ? RADII.pill : RADII.control}
              />
            )}
            <Column fill gap="md">
              <Block width="60%" height={14} />
              <Block width="85%" />
            </Column>
          </Row>
          {hasFooter && (
            <Row justify="space-between">
              <Block width="40%" />
              <Block width={84} height={32} radius={RADII.control} />
            </Row>
          )}
        </Card>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  block: { backgroundColor: COLORS.divider },
  content: { minHeight: 52 },
});
