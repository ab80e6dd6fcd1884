import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useReplaceOrderPrescriptionMutation } from '../../../database/orders/ordersApi.js';
import { ErrorNotice } from '../../../widgets/ErrorNotice.js';
import { Notice } from '../../../widgets/Notice.js';
import { PrescriptionSourceButtons } from '../PrescriptionSourceButtons.js';

/** The pharmacist's reason, and the ways to attach another prescription. */
export const RejectedPrescriptionNotice = ({ order }) => {
  const { t } = useTranslation('orders');
  const [replacePrescription, { isLoading, error }] = useReplaceOrderPrescriptionMutation();
  const orderId = order.id;
  const attachRecord = useCallback(
    recordId => replacePrescription({ orderId, recordId }),
    [replacePrescription, orderId]
  );

  return (
    <>
      <Notice
        tone="warning"
        icon="prescription"
        title={t('prescription.rejectedTitle')}
        message={order.prescription.rejectionNote}
      >
        <PrescriptionSourceButtons onSelect={attachRecord} isLoading={isLoading} />
      </Notice>
      <ErrorNotice error={error} />
    </>
  );
};
