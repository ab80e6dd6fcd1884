import { canReviewPrescription } from '@kushal/domain/orders/orderState.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../../widgets/SectionHeader.js';
import { PrescriptionCopy } from '../PrescriptionCopy.js';

/** The prescription, shown under the pick list. After its review it loads only on request. */
export const PrescriptionSection = ({ order }) => {
  const { t } = useTranslation('orders');
  const [isRequested, setIsRequested] = useState(false);
  const { prescription } = order;
  const isShown = canReviewPrescription(order) || isRequested;

  return (
    <>
      <SectionHeader
        title={t(`prescription.statuses.${prescription.status}`)}
        subtitle={prescription.rejectionNote ?? prescription.title}
        actionLabel={t('dispatch.showPrescription')}
        onAction={isShown ? undefined : () => setIsRequested(true)}
      />
      {isShown && <PrescriptionCopy prescription={prescription} />}
    </>
  );
};
