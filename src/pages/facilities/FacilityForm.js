import { isWithinRegion } from '@kushal/domain/common/region.js';
import { FACILITY_LIMITS } from '@kushal/domain/facilities/limits.js';
import {
  FACILITY_TYPES,
  PRICE_BANDS,
  SERVICES_BY_TYPE,
  SPECIALIZATIONS,
} from '@kushal/domain/facilities/vocabulary.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveFacilityMutation } from '../../database/facilities/facilitiesApi.js';
import { validateFacilityForm } from '../../generated/facilitiesValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { FACILITY_ROUTES } from '../../routes/facilities.js';
import { createId } from '../../utilities/createId.js';
import { Card } from '../../widgets/Card.js';
import { formatTag } from '../../widgets/facilities/facilityLabels.js';
import { ChoiceField } from '../../widgets/form/ChoiceField.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { SwitchRow } from '../../widgets/SwitchRow.js';
import { toFacilityFields, toFormValues } from './facilityFormValues.js';
import { HoursField } from './HoursField.js';
import { PositionFields } from './PositionFields.js';

const checkRegion = fields => ({ lat: !isWithinRegion(fields) && 'outside_region' });

/** Edits `facility`, or creates one when it has no `id`. */
export const FacilityForm = ({ facility }) => {
  const { t } = useTranslation('facilities');
  const navigation = useNavigation();
  const [saveFacility] = useSaveFacilityMutation();
  const [facilityId] = useState(() => facility.id ?? createId());
  const [defaultValues] = useState(() => toFormValues(facility));
  const form = useSchemaForm({
    validate: validateFacilityForm,
    defaultValues,
    toData: toFacilityFields,
    checkData: checkRegion,
  });
  const { control } = form;
  const [type, isOpen24h] = useWatch({ control, name: ['type', 'open24h'] });

  const submitFacility = async fields => {
    await saveFacility({ facilityId, fields }).unwrap();
    if (facility.id) navigation.goBack();
    else navigation.replace(FACILITY_ROUTES.FACILITY_REVIEW, { facilityId });
  };

  // A tag that is set stays visible, even when it is free text or belongs to another type.
  const listTagOptions = (name, usualTags) =>
    [...new Set([...usualTags, ...defaultValues[name], ...form.getValues(name)])].map(value => ({
      value,
      label: formatTag(t, value),
    }));
  const specializationOptions = listTagOptions(
    'specializations',
    type === 'hospital' ? SPECIALIZATIONS : []
  );

  return (
    <FormPage
      title={t(facility.id ? 'form.editTitle' : 'admin.add')}
      form={form}
      onSubmit={submitFacility}
    >
      <FormField
        component={ChoiceField}
        control={control}
        name="type"
        label={t('fields.type')}
        options={FACILITY_TYPES.map(value => ({ value, label: t(`types.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        maxLength={FACILITY_LIMITS.nameLength}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        inputMode="tel"
        maxLength={20}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('fields.address')}
        isOptional
        multiline
        maxLength={FACILITY_LIMITS.addressLength}
      />
      <PositionFields form={form} />
      <Card isList>
        <FormField
          component={SwitchRow}
          control={control}
          name="open24h"
          icon="clock-outline"
          title={t('hours.everyDay')}
        />
      </Card>
      {!isOpen24h && <FormField component={HoursField} control={control} name="hours" />}
      <FormField
        component={ChoiceField}
        control={control}
        name="priceBand"
        label={t('fields.priceBand')}
        isOptional
        options={PRICE_BANDS.map(value => ({ value, label: t(`priceBands.${value}`) }))}
      />
      {specializationOptions.length > 0 && (
        <FormField
          component={ChoiceField}
          control={control}
          name="specializations"
          label={t('fields.specializations')}
          isMultiple
          options={specializationOptions}
        />
      )}
      <FormField
        component={ChoiceField}
        control={control}
        name="services"
        label={t('fields.services')}
        isMultiple
        options={listTagOptions('services', SERVICES_BY_TYPE[type])}
      />
    </FormPage>
  );
};
