import { RADII } from '../../styles/tokens.js';
import { Column } from '../../widgets/Column.js';
import { SkeletonBlock } from '../../widgets/SkeletonBlock.js';
import { SkeletonGroup } from '../../widgets/SkeletonGroup.js';

/** Placeholder bubbles, `pairCount` from each side, while messages load. */
export const MessageSkeleton = ({ pairCount }) => (
  <SkeletonGroup count={pairCount}>
    <SkeletonBlock width="70%" height={64} radius={RADII.card} />
    <Column align="flex-end">
      <SkeletonBlock width="55%" height={48} radius={RADII.card} />
    </Column>
  </SkeletonGroup>
);
