import { canReviewPrescription } from '@kushal/domain/orders/orderState.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActOnOrderMutation } from '../../../database/orders/dispatchApi.js';
import { Button } from '../../../widgets/Button.js';
import { Row } from '../../../widgets/Row.js';
import { SectionHeader } from '../../../widgets/SectionHeader.js';
import { PrescriptionCopy } from '../PrescriptionCopy.js';

/** The prescription, shown under the pick list. After its review it loads only on request. */
export const PrescriptionSection = ({ order, onAsk }) => {
  const { t } = useTranslation('orders');
  const [actOnOrder] = useActOnOrderMutation();
  const [isRequested, setIsRequested] = useState(false);
  const { prescription } = order;
  const canReview = canReviewPrescription(order);
  const isShown = canReview || isRequested;

  return (
    <>
      <SectionHeader
        title={t(`prescription.statuses.${prescription.status}`)}
        subtitle={prescription.rejectionNote ?? prescription.title}
        actionLabel={t('dispatch.showPrescription')}
        onAction={isShown ? undefined : () => setIsRequested(true)}
      />
      {isShown && <PrescriptionCopy prescription={prescription} />}
      {canReview && (
        <Row>
          <Button
            fill
            variant="outlined"
            tone="error"
            label={t('dispatch.reject')}
            onPress={() => onAsk('rejectPrescription')}
          />
          <Button
            fill
            label={t('dispatch.approve')}
            onPress={() => actOnOrder({ name: 'approveOrderPrescription', order }).unwrap()}
          />
        </Row>
      )}
    </>
  );
};
