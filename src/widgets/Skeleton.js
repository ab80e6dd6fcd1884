import { StyleSheet } from 'react-native';

import { RADII } from '../styles/tokens.js';
import { Card } from './Card.js';
import { Column } from './Column.js';
import { Row } from './Row.js';
import { SkeletonBlock } from './SkeletonBlock.js';
import { SkeletonGroup } from './SkeletonGroup.js';

/**
 * Placeholder cards while a list loads. `leading` is circle, square or none, and `hasFooter`
 * adds a line with a button.
 */
export const Skeleton = ({ count = 4, leading = 'square', hasFooter = false }) => (
  <SkeletonGroup count={count}>
    <Card>
      <Row gap="md" style={styles.content}>
        {leading !== 'none' && (
          <SkeletonBlock
            width={52}
            height={52}
            radius={leading === 'circle' ? RADII.pill : RADII.control}
          />
        )}
        <Column fill gap="md">
          <SkeletonBlock width="60%" height={14} />
          <SkeletonBlock width="85%" />
        </Column>
      </Row>
      {hasFooter && (
        <Row justify="space-between">
          <SkeletonBlock width="40%" />
          <SkeletonBlock width={84} height={32} radius={RADII.control} />
        </Row>
      )}
    </Card>
  </SkeletonGroup>
);

const styles = StyleSheet.create({ content: { minHeight: 52 } });
