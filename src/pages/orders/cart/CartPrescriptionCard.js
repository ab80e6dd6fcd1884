import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { attachPrescription } from '../../../actions/cart.js';
import { useGetRecordQuery } from '../../../database/records/recordsApi.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge.js';
import { selectPrescriptionRecordId, selectRxProductNames } from '../../../selectors/cart.js';
import { AppText } from '../../../widgets/AppText.js';
import { Button } from '../../../widgets/Button.js';
import { Card } from '../../../widgets/Card.js';
import { Column } from '../../../widgets/Column.js';
import { Icon } from '../../../widgets/Icon.js';
import { Notice } from '../../../widgets/Notice.js';
import { Row } from '../../../widgets/Row.js';
import { PrescriptionSourceButtons } from '../PrescriptionSourceButtons.js';

const AttachedPrescription = ({ recordId }) => {
  const { t } = useTranslation('orders');
  const dispatch = useDispatch();
  const { formatDate } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const { currentData: record } = useGetRecordQuery(recordId);
  const isRecordDeleted = record === null;

  useEffect(() => {
    if (isRecordDeleted) dispatch(attachPrescription(null));
  }, [dispatch, isRecordDeleted]);

  const changeButton = (
    <Button
      isCompact
      variant="text"
      label={t('prescription.change')}
      onPress={() => dispatch(attachPrescription(null))}
    />
  );

  return (
    <Card tone="success">
      <Row gap="md">
        <Icon name="check-circle" color="success" />
        <Column fill>
          <AppText variant="strong">{t('prescription.attached')}</AppText>
          {record && (
            <AppText
              variant="caption"
              color="success"
            >{`${record.title} · ${formatDate(record.date)}`}</AppText>
          )}
        </Column>
        {!isTextLarge && changeButton}
      </Row>
      {isTextLarge && changeButton}
    </Card>
  );
};

/** Asks for a prescription or shows the attached one, when a product in the cart needs it. */
export const CartPrescriptionCard = () => {
  const { t } = useTranslation('orders');
  const dispatch = useDispatch();
  const productNames = useSelector(selectRxProductNames);
  const recordId = useSelector(selectPrescriptionRecordId);
  const attachRecord = useCallback(id => dispatch(attachPrescription(id)), [dispatch]);

  if (productNames.length === 0) return null;
  if (recordId) return <AttachedPrescription recordId={recordId} />;
  return (
    <Notice
      tone="warning"
      icon="prescription"
      title={t('prescription.attachTitle')}
      message={t('prescription.needed', {
        count: productNames.length,
        names: productNames.join(', '),
      })}
    >
      <PrescriptionSourceButtons onSelect={attachRecord} />
    </Notice>
  );
};
