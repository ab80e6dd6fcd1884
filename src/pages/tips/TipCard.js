import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Pictogram } from '../../widgets/Pictogram.js';
import { Row } from '../../widgets/Row.js';
import { Tag } from '../../widgets/Tag.js';
import { TOPIC_PICTOGRAMS } from './topicPictograms.js';

/** An article in a list. `showsStatus` adds its language and state, for the operator. */
export const TipCard = memo(({ tip, showsStatus, onSelect }) => {
  const { t } = useTranslation('tips');

  return (
    <Card onPress={() => onSelect(tip)}>
      <Row gap="md" align="flex-start">
        <Pictogram name={TOPIC_PICTOGRAMS[tip.topic]} size={60} tone="primary" />
        <Column fill gap="xs">
          <AppText variant="subheading" language={tip.language}>
            {tip.title}
          </AppText>
          {showsStatus ? (
            <Row wrap gap="xs">
              <Tag label={t(`languages.${tip.language}`)} />
              <Tag
                tone={tip.isPublished ? 'success' : 'warning'}
                label={t(tip.isPublished ? 'editor.published' : 'editor.draft')}
              />
            </Row>
          ) : (
            <AppText
              variant="caption"
              color="secondaryText"
              language={tip.language}
              numberOfLines={2}
            >
              {tip.body}
            </AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
});
