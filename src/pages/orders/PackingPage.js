import { normalizeDigits } from '@kushal/domain/common/normalize.js';
import { isBatchRequired, isBatchExpired, parseExpiry } from '@kushal/domain/orders/batches.js';
import { MAX_BATCH_NUMBER_LENGTH } from '@kushal/domain/orders/limits.js';
import { useTranslation } from 'react-i18next';

import { useActOnOrderMutation } from '../../database/orders/dispatchApi.js';
import { validatePackingForm } from '../../generated/ordersValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { ProductPictogram } from '../../widgets/ProductPictogram.js';
import { Row } from '../../widgets/Row.js';
import { OrderItemsCard } from './OrderItemsCard.js';

const toBatch = ({ productId, number, expiry }) => ({
  productId,
  number: normalizeDigits(number).trim().toUpperCase(),
  expiry: parseExpiry(expiry) ?? '',
});

const checkExpiries = ({ batches }) =>
  Object.fromEntries(
    batches.map(({ expiry }, index) => [
      `batches.${index}.expiry`,
      expiry && isBatchExpired(expiry, Date.now()) && 'batch_expired',
    ])
  );

const BatchFields = ({ control, item, index }) => {
  const { t } = useTranslation('orders');

  return (
    <Card>
      <Row gap="md">
        <ProductPictogram product={item} size={44} />
        <AppText variant="strong">
          {t('order.itemTitle', { name: item.name, qty: item.qty })}
        </AppText>
      </Row>
      <FormTextField
        control={control}
        name={`batches.${index}.number`}
        label={t('packing.batchNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_BATCH_NUMBER_LENGTH}
      />
      <FormTextField
        control={control}
        name={`batches.${index}.expiry`}
        label={t('packing.expiry')}
        inputMode="numeric"
        maxLength={7}
      />
    </Card>
  );
};

/** Records each medicine's batch and expiry, and marks the order packed. */
export const PackingPage = ({
  navigation,
  route: {
    params: { order },
  },
}) => {
  const { t } = useTranslation('orders');
  const [actOnOrder] = useActOnOrderMutation();
  const medicines = order.items.filter(isBatchRequired);
  const otherItems = order.items.filter(item => !isBatchRequired(item));

  const form = useSchemaForm({
    validate: validatePackingForm,
    defaultValues: {
      batches: medicines.map(({ productId }) => ({ productId, number: '', expiry: '' })),
    },
    toData: ({ batches }) => ({ batches: batches.map(toBatch) }),
    checkData: checkExpiries,
  });

  const packOrder = async values => {
    await actOnOrder({ name: 'advanceOrder', order, values }).unwrap();
    navigation.goBack();
  };

  return (
    <FormPage
      title={t('packing.title', { number: order.number })}
      form={form}
      submitLabel={t('packing.submit')}
      onSubmit={packOrder}
    >
      {medicines.length > 0 && <AppText color="secondaryText">{t('packing.hint')}</AppText>}
      {medicines.map((item, index) => (
        <BatchFields key={item.productId} control={form.control} item={item} index={index} />
      ))}
      {otherItems.length > 0 && <OrderItemsCard items={otherItems} />}
    </FormPage>
  );
};
