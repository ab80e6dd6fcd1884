import { isRestrictedMedicine } from '@kushal/domain/prescriptions/prescribing.js';
import {
  DOSE_UNITS,
  FOOD_TIMINGS,
  MAX_MEDICINE_NAME_LENGTH,
} from '@kushal/domain/prescriptions/schemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { validatePrescriptionItemForm } from '../../generated/prescriptionsValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { parseDecimal } from '../../utilities/parseDecimal.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { ConfirmSheet } from '../../widgets/ConfirmSheet.js';
import { ChoiceField } from '../../widgets/form/ChoiceField.js';
import { FieldRow } from '../../widgets/form/FieldRow.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { DoseTimesField } from './DoseTimesField.js';

/** Text that is not a number becomes 0, which the schema refuses. */
const toItem = values => ({
  ...values,
  name: values.name.trim(),
  doseAmount: parseDecimal(values.doseAmount) ?? 0,
  dayCount: parseDecimal(values.dayCount) ?? 0,
});

/** Edits one medicine of a prescription while it is mounted. A typed one has no `productId`. */
export const ItemFormSheet = ({ item, onSave, onClose }) => {
  const { t } = useTranslation('prescriptions');
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const { control, formState, handleSubmit } = useSchemaForm({
    validate: validatePrescriptionItemForm,
    defaultValues: {
      ...item,
      doseAmount: String(item.doseAmount),
      dayCount: String(item.dayCount ?? ''),
    },
    toData: toItem,
    checkData: data => ({ name: isRestrictedMedicine(data) && 'restricted_medicine_name' }),
  });
  const unitOptions = DOSE_UNITS.map(value => ({ value, label: t(`units.${value}`) }));
  const foodOptions = FOOD_TIMINGS.map(value => ({ value, label: t(`foodTimings.${value}`) }));

  return (
    <BottomSheet
      isVisible
      title={item.productId ? item.name : t('item.title')}
      footer={<Button label={t('actions.done')} onPress={() => handleSubmit(onSave)()} />}
      onClose={formState.isDirty ? () => setIsConfirmingClose(true) : onClose}
    >
      {!item.productId && (
        <FormTextField
          control={control}
          name="name"
          label={t('item.name')}
          hint={t('item.nameHint')}
          maxLength={MAX_MEDICINE_NAME_LENGTH}
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      <FieldRow>
        <FormTextField
          fill
          control={control}
          name="doseAmount"
          label={t('item.doseAmount')}
          inputMode="decimal"
          maxLength={5}
        />
        <FormTextField
          fill
          control={control}
          name="dayCount"
          label={t('item.dayCount')}
          inputMode="numeric"
          maxLength={3}
        />
      </FieldRow>
      <FormField
        component={ChoiceField}
        control={control}
        name="doseUnit"
        label={t('item.doseUnit')}
        options={unitOptions}
      />
      <FormField component={DoseTimesField} control={control} name="times" />
      <FormField
        component={ChoiceField}
        control={control}
        name="foodTiming"
        label={t('item.foodTiming')}
        options={foodOptions}
      />
      <ConfirmSheet
        isVisible={isConfirmingClose}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={onClose}
        onClose={() => setIsConfirmingClose(false)}
      />
    </BottomSheet>
  );
};
