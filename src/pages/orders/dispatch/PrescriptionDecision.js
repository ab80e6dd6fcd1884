import { useTranslation } from 'react-i18next';

import { useActOnOrderMutation } from '../../../database/orders/dispatchApi.js';
import { Button } from '../../../widgets/Button.js';
import { Row } from '../../../widgets/Row.js';

/** Reject and Approve, for a prescription that awaits its review. */
export const PrescriptionDecision = ({ order, onAsk }) => {
  const { t } = useTranslation('orders');
  const [actOnOrder] = useActOnOrderMutation();

  return (
    <Row wrap align="stretch">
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
  );
};
