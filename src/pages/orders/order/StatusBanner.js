import { formatPaise } from '@kushal/domain/common/money.js';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../widgets/AppText.js';
import { Card } from '../../../widgets/Card.js';
import { Column } from '../../../widgets/Column.js';
import { Icon } from '../../../widgets/Icon.js';
import { Row } from '../../../widgets/Row.js';
import { getHintKey, STATUS_STYLES } from '../describeOrder.js';

/** The order's status, and one sentence on what happens next. */
export const StatusBanner = ({ order }) => {
  const { t } = useTranslation('orders');
  const { tone, icon } = STATUS_STYLES[order.status];
  const hintKey = getHintKey(order);

  return (
    <Card tone={tone} aria-live="polite">
      <Row gap="md">
        <Column fill>
          <AppText variant="heading">{t(`statuses.${order.status}`)}</AppText>
          {hintKey && (
            <AppText color="secondaryText">
              {t(hintKey, { amount: formatPaise(order.totalPaise) })}
            </AppText>
          )}
        </Column>
        <Icon name={icon} size={44} color={tone === 'neutral' ? 'secondaryText' : tone} />
      </Row>
    </Card>
  );
};
