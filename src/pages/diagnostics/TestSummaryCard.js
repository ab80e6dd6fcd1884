import { formatPaise } from '@kushal/domain/common/money.js';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Divider } from '../../widgets/Divider.js';
import { FacilityIcon } from '../../widgets/facilities/FacilityIcon.js';
import { Row } from '../../widgets/Row.js';

export const TestSummaryCard = ({ name, labName, pricePaise }) => {
  const { t } = useTranslation('diagnostics');

  return (
    <Card>
      <Row gap="md">
        <FacilityIcon type="lab" size={52} />
        <Column fill>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption" color="secondaryText">
            {labName}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <Row wrap justify="space-between">
        <AppText color="secondaryText">{t('payAtLab')}</AppText>
        <AppText variant="emphasis">{formatPaise(pricePaise)}</AppText>
      </Row>
    </Card>
  );
};
