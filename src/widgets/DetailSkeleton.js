import { RADII } from '../styles/tokens.js';
import { Card } from './Card.js';
import { Column } from './Column.js';
import { Row } from './Row.js';
import { SkeletonBlock } from './SkeletonBlock.js';
import { SkeletonGroup } from './SkeletonGroup.js';

const LINE_WIDTHS = ['80%', '60%', '70%', '45%'];

/** A placeholder heading and card of details while a page about one document loads. */
export const DetailSkeleton = () => (
  <SkeletonGroup>
    <Card>
      <SkeletonBlock width="55%" height={22} />
      <SkeletonBlock width="85%" />
      <SkeletonBlock width="40%" />
    </Card>
    <Card>
      {LINE_WIDTHS.map(width => (
        <Row key={width} gap="md">
          <SkeletonBlock width={36} height={36} radius={RADII.control} />
          <Column fill>
            <SkeletonBlock width={width} />
          </Column>
        </Row>
      ))}
    </Card>
  </SkeletonGroup>
);
