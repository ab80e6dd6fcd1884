import { useTranslation } from 'react-i18next';

import { Column } from './Column.js';

/** Repeats `children` `count` times, each fainter, as one element that is announced as loading. */
export const SkeletonGroup = ({ count = 1, gap = 'md', children }) => {
  const { t } = useTranslation();
  const opacities = Array.from({ length: count }, (_, index) => 1 - (0.7 * index) / count);

  return (
    <Column gap={gap} accessible role="progressbar" aria-label={t('loading')}>
      {opacities.map(opacity => (
        <Column key={opacity} gap="md" style={{ opacity }}>
          {children}
        </Column>
      ))}
    </Column>
  );
};
