import { DRUG_SCHEDULES, resolveDrugSchedule } from '@kushal/domain/catalogue/drugSchedules.js';
import { isOrderable } from '@kushal/domain/catalogue/isOrderable.js';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../widgets/Card.js';
import { ChoiceField } from '../../widgets/form/ChoiceField.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { Notice } from '../../widgets/Notice.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { SwitchRow } from '../../widgets/SwitchRow.js';

/** The composition and prescription part of `ProductForm`. It shows what the server will enforce. */
export const ProductSafetyFields = ({ control }) => {
  const { t } = useTranslation('inventory');
  const [name, composition] = useWatch({ control, name: ['name', 'composition'] });
  const { field: scheduleField } = useController({ control, name: 'drugSchedule' });
  const { field: rxField } = useController({ control, name: 'rxRequired' });
  const minimumSchedule = resolveDrugSchedule({ name, composition });
  const drugSchedule = resolveDrugSchedule({
    name,
    composition,
    drugSchedule: scheduleField.value,
  });
  const isScheduled = drugSchedule !== 'none';

  return (
    <>
      <SectionHeader title={t('product.safetySection')} />
      <FormTextField
        control={control}
        name="composition"
        label={t('fields.composition')}
        hint={t('product.compositionHint')}
        autoCorrect={false}
        isOptional
        multiline
      />
      <Card isList>
        <FormField
          component={SwitchRow}
          control={control}
          name="isCompositionComplete"
          title={t('fields.isCompositionComplete')}
          subtitle={t('product.completeHint')}
        />
        <SwitchRow
          title={t('fields.rxRequired')}
          subtitle={isScheduled && t('product.scheduledHint')}
          value={isScheduled || rxField.value}
          isDisabled={isScheduled}
          onChange={rxField.onChange}
        />
      </Card>
      <ChoiceField
        label={t('fields.drugSchedule')}
        hint={minimumSchedule !== 'none' && t('product.controlledHint')}
        options={DRUG_SCHEDULES.slice(DRUG_SCHEDULES.indexOf(minimumSchedule)).map(value => ({
          value,
          label: t(`schedules.${value}`),
        }))}
        value={drugSchedule}
        onChange={scheduleField.onChange}
      />
      {!isOrderable({ active: true, drugSchedule }) && (
        <Notice tone="warning" message={t('product.notOrderable')} />
      )}
    </>
  );
};
