import { formatPaise } from '@kushal/domain/common/money.js';
import { MAX_NOTE_LENGTH } from '@kushal/domain/orders/limits.js';
import { useTranslation } from 'react-i18next';

import { useActOnOrderMutation } from '../../../database/orders/dispatchApi.js';
import { validateOrderNoteForm } from '../../../generated/ordersValidators.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { AppText } from '../../../widgets/AppText.js';
import { BottomSheet } from '../../../widgets/BottomSheet.js';
import { Button } from '../../../widgets/Button.js';
import { ErrorNotice } from '../../../widgets/ErrorNotice.js';
import { FormTextField } from '../../../widgets/form/FormTextField.js';
import { useUtrForm } from '../useUtrForm.js';

/** For each action that asks first: its callable, and the field that it needs, if any. */
const ACTIONS = {
  rejectPrescription: { name: 'rejectOrderPrescription', fieldName: 'note', isDestructive: true },
  cancel: { name: 'cancelOrderAsOperator', fieldName: 'note', isDestructive: true },
  failDelivery: { name: 'recordFailedDelivery', fieldName: 'note', isDestructive: true },
  markRefunded: { name: 'markOrderRefunded', fieldName: 'note' },
  matchPayment: { name: 'matchOrderPayment', fieldName: 'utr' },
  rejectUtr: { name: 'rejectOrderUtr', isDestructive: true },
  recordCash: { name: 'recordOrderCash' },
  markDelivered: { name: 'advanceOrder', values: { batches: [] } },
};

const useNoteForm = () =>
  useSchemaForm({
    validate: validateOrderNoteForm,
    defaultValues: { note: '' },
    toData: ({ note }) => ({ note: note.trim() }),
  });

const INPUT_PROPS = {
  note: { multiline: true, maxLength: MAX_NOTE_LENGTH },
  utr: { inputMode: 'numeric', autoComplete: 'off', maxLength: 20 },
};

/**
 * Confirms the operator's action `actionKey`. `order` is the order as it was when the sheet
 * opened, so the server refuses the action if someone has changed the order since.
 */
export const OrderActionSheet = ({ actionKey, order, onClose }) => {
  const { t } = useTranslation('orders', { keyPrefix: `dispatch.actions.${actionKey}` });
  const { t: translateCommon } = useTranslation();
  const [actOnOrder, { error }] = useActOnOrderMutation();
  const { name, fieldName, values: fixedValues, isDestructive } = ACTIONS[actionKey];
  const form = { note: useNoteForm(), utr: useUtrForm(order.paymentRef ?? '') }[fieldName];

  const submitValues = async values => {
    const result = await actOnOrder({ name, order, values });
    if (!result.error) onClose();
  };

  const footer = (
    <>
      <Button
        label={t('confirm')}
        tone={isDestructive ? 'error' : 'primary'}
        onPress={form ? form.handleSubmit(submitValues) : () => submitValues(fixedValues)}
      />
      <Button variant="text" label={translateCommon('actions.notNow')} onPress={onClose} />
    </>
  );

  return (
    <BottomSheet
      isVisible
      title={t('title', { amount: formatPaise(order.totalPaise) })}
      footer={footer}
      onClose={onClose}
    >
      {form ? (
        <FormTextField
          control={form.control}
          name={fieldName}
          label={t('detail')}
          {...INPUT_PROPS[fieldName]}
        />
      ) : (
        <AppText color="secondaryText">{t('detail')}</AppText>
      )}
      <ErrorNotice error={error} />
    </BottomSheet>
  );
};
