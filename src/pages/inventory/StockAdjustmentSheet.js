import { STOCK_ADJUSTMENT_REASONS } from '@kushal/domain/catalogue/limits.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseCountInput } from './formValues.js';
import { useAdjustStockMutation } from '../../database/inventory/inventoryApi.js';
import { validateStockAdjustmentForm } from '../../generated/catalogueValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToast } from '../../hooks/useToast.js';
import { createId } from '../../utilities/createId.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { ErrorNotice } from '../../widgets/ErrorNotice.js';
import { ChoiceField } from '../../widgets/form/ChoiceField.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { SegmentedControl } from '../../widgets/SegmentedControl.js';

const toAdjustment = ({ direction, difference, reason }) => ({
  difference: parseCountInput(difference) * (direction === 'add' ? 1 : -1),
  reason,
});

const AdjustmentSheet = ({ product, onClose }) => {
  const { t } = useTranslation('inventory');
  const showToast = useToast();
  const [adjustStock, { error }] = useAdjustStockMutation();
  const [sheetId] = useState(createId);
  const { control, handleSubmit, setValue } = useSchemaForm({
    validate: validateStockAdjustmentForm,
    defaultValues: { direction: 'add', difference: '', reason: STOCK_ADJUSTMENT_REASONS.add[0] },
    toData: toAdjustment,
  });
  const values = useWatch({ control });
  const nextStock = product.stock + toAdjustment(values).difference;
  const hasNextStock = nextStock >= 0 && nextStock !== product.stock;

  const changeDirection = direction => {
    setValue('direction', direction);
    setValue('reason', STOCK_ADJUSTMENT_REASONS[direction][0]);
  };

  const saveAdjustment = async adjustment => {
    // A retry of the same difference after a lost response has the same key.
    const idempotencyKey = `${sheetId}_${adjustment.difference}`;
    const { data } = await adjustStock({ ...adjustment, productId: product.id, idempotencyKey });
    if (!data) return;
    onClose();
    showToast({ message: t('stock.saved', data) });
  };

  return (
    <BottomSheet
      isVisible
      title={product.name}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('stock.save')} onPress={handleSubmit(saveAdjustment)} />
        </>
      }
    >
      <SegmentedControl
        options={[
          { value: 'add', icon: 'plus', label: t('stock.add') },
          { value: 'remove', icon: 'minus', label: t('stock.remove') },
        ]}
        value={values.direction}
        onChange={changeDirection}
      />
      <FormTextField
        control={control}
        name="difference"
        label={t('stock.packCount')}
        hint={t(hasNextStock ? 'stock.change' : 'stock.count', { stock: product.stock, nextStock })}
        inputMode="numeric"
        maxLength={7}
      />
      <FormField
        component={ChoiceField}
        control={control}
        name="reason"
        label={t('stock.reason')}
        options={STOCK_ADJUSTMENT_REASONS[values.direction].map(value => ({
          value,
          label: t(`stock.reasons.${value}`),
        }))}
      />
    </BottomSheet>
  );
};

/** Adds packs to the stock of `product`, or removes some. It is open while there is a product. */
export const StockAdjustmentSheet = ({ product, onClose }) =>
  product ? <AdjustmentSheet product={product} onClose={onClose} /> : null;
