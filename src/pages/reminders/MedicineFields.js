import {
  FOOD_TIMINGS,
  MAX_DOSE_LENGTH,
  MAX_LABEL_LENGTH,
} from '@kushal/domain/reminders/limits.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { ProductPickerSheet } from '../../widgets/catalogue/ProductPickerSheet.js';
import { Chip } from '../../widgets/Chip.js';
import { ChipRow } from '../../widgets/ChipRow.js';
import { Column } from '../../widgets/Column.js';
import { ChoiceField } from '../../widgets/form/ChoiceField.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { IconButton } from '../../widgets/IconButton.js';
import { ListRow } from '../../widgets/ListRow.js';
import { MedicinePictogram } from './MedicinePictogram.js';
import { getProductValues } from './reminderFormValues.js';

const DOSE_SUGGESTIONS = [
  { key: 'tablet', tabletsPerDose: '1' },
  { key: 'halfTablet', tabletsPerDose: '0.5' },
  { key: 'twoTablets', tabletsPerDose: '2' },
  { key: 'capsule', tabletsPerDose: '1' },
  { key: 'spoon', tabletsPerDose: '1' },
];

/** The medicine, as a catalogue product or free text, with its dose and food timing. */
export const MedicineFields = ({ form: { control, setValue, formState } }) => {
  const { t } = useTranslation('reminders');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [label, productId, dosageForm, dose] = useWatch({
    control,
    name: ['label', 'productId', 'form', 'dose'],
  });

  const setValues = values =>
    Object.entries(values).forEach(([name, value]) => {
      setValue(name, value, { shouldDirty: true, shouldValidate: formState.isSubmitted });
    });

  const selectProduct = product => {
    const values = getProductValues(product, t);
    setValues({ ...values, dose: dose || values.dose });
    setIsPickerOpen(false);
  };

  return (
    <>
      {productId ? (
        <Card isList>
          <ListRow
            leading={<MedicinePictogram form={dosageForm} />}
            overline={t('form.medicine')}
            title={label}
            trailing={
              <IconButton
                icon="close"
                color="secondaryText"
                label={t('form.changeMedicine')}
                onPress={() => selectProduct(null)}
              />
            }
          />
        </Card>
      ) : (
        <Column gap="sm">
          <FormTextField
            control={control}
            name="label"
            label={t('form.medicine')}
            placeholder={t('form.medicinePlaceholder')}
            maxLength={MAX_LABEL_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <Button
            variant="outlined"
            isCompact
            icon="magnify"
            label={t('form.findMedicine')}
            onPress={() => setIsPickerOpen(true)}
          />
        </Column>
      )}
      <Column gap="sm">
        <FormTextField
          control={control}
          name="dose"
          label={t('form.dose')}
          maxLength={MAX_DOSE_LENGTH}
        />
        <ChipRow>
          {DOSE_SUGGESTIONS.map(({ key, tabletsPerDose }) => {
            const text = t(`form.doses.${key}`);
            return (
              <Chip
                key={key}
                label={text}
                isSelected={dose === text}
                onPress={() => setValues({ dose: text, tabletsPerDose })}
              />
            );
          })}
        </ChipRow>
      </Column>
      <FormField
        component={ChoiceField}
        control={control}
        name="foodTiming"
        label={t('form.foodTiming')}
        options={FOOD_TIMINGS.map(value => ({ value, label: t(`foodTimings.${value}`) }))}
      />
      <ProductPickerSheet
        isVisible={isPickerOpen}
        onSelect={selectProduct}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
};
