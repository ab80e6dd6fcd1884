import { useTranslation } from 'react-i18next';

import { AppText } from '../../widgets/AppText.js';
import { Column } from '../../widgets/Column.js';
import { Notice } from '../../widgets/Notice.js';
import { Pictogram } from '../../widgets/Pictogram.js';
import { Row } from '../../widgets/Row.js';
import { TOPIC_PICTOGRAMS } from './topicPictograms.js';

/** The reading view, which is also the operator's preview. */
export const TipArticle = ({ tip }) => {
  const { t } = useTranslation('tips');

  return (
    <Column gap="lg">
      <Row gap="md">
        <Pictogram name={TOPIC_PICTOGRAMS[tip.topic]} size={72} tone="primary" />
        <Column fill>
          <AppText variant="captionStrong" color="primary">
            {t(`topics.${tip.topic}`)}
          </AppText>
          <AppText variant="title" language={tip.language}>
            {tip.title}
          </AppText>
        </Column>
      </Row>
      <AppText variant="reading" language={tip.language}>
        {tip.body}
      </AppText>
      <Notice tone="warning" icon="stethoscope" title={t('whenToSeeDoctor')}>
        <AppText language={tip.language}>{tip.doctorNote}</AppText>
      </Notice>
      <AppText variant="caption" color="secondaryText">
        {t('disclaimer')}
      </AppText>
    </Column>
  );
};
