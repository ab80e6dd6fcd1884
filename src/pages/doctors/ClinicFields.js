import { findPinCodeArea } from '@kushal/domain/account/pinCodes.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';
import { normalizePinCode } from '@kushal/domain/common/normalize.js';
import { KOLKATA_CENTER } from '@kushal/domain/common/region.js';
import { clinicFormSchema } from '@kushal/domain/doctors/schemas.js';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices.js';
import { COLORS, RADII } from '../../styles/tokens.js';
import { Button } from '../../widgets/Button.js';
import { Field } from '../../widgets/form/Field.js';
import { FieldRow } from '../../widgets/form/FieldRow.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';

const PositionField = ({ value, onChange, area, ...fieldProps }) => {
  const { t } = useTranslation('doctors');
  const { MapView, location } = useServices();
  const [locatedPosition, setLocatedPosition] = useState(value);
  const markers = value ? [{ ...value, id: 'clinic', title: t('profile.clinic') }] : [];

  const locateClinic = async () => {
    const position = await location.getCurrentPosition().catch(() => null);
    if (!position) throw new DomainError('clinic_location_failed');
    setLocatedPosition(position);
    onChange(position);
  };

  return (
    <Field {...fieldProps}>
      <View style={styles.mapFrame}>
        <MapView
          center={locatedPosition ?? area ?? KOLKATA_CENTER}
          markers={markers}
          selectedId="clinic"
          onPressPosition={onChange}
          style={styles.map}
        />
      </View>
      <Button
        variant="text"
        icon="crosshairs-gps"
        label={t('fields.useLocation')}
        onPress={locateClinic}
      />
    </Field>
  );
};

/** The fields of `useClinicForm`. A known pin code fills in an empty locality. */
export const ClinicFields = ({ form }) => {
  const { t } = useTranslation('doctors');
  const { control, getValues, setValue } = form;
  const area = findPinCodeArea(normalizePinCode(useWatch({ control, name: 'clinicPinCode' })));

  useEffect(() => {
    if (area?.locality && getValues('clinicLocality') === '')
      setValue('clinicLocality', area.locality);
  }, [area, getValues, setValue]);

  const getFieldProps = name => ({
    control,
    name,
    label: t(`fields.${name}`),
    maxLength: clinicFormSchema.properties[name].maxLength,
  });

  return (
    <>
      <FormTextField {...getFieldProps('clinicAddress')} autoComplete="street-address" />
      <FieldRow>
        <FormTextField
          fill
          {...getFieldProps('clinicPinCode')}
          inputMode="numeric"
          autoComplete="postal-code"
        />
        <FormTextField fill {...getFieldProps('clinicLocality')} autoCapitalize="words" />
      </FieldRow>
      <FormTextField
        {...getFieldProps('clinicPhone')}
        hint={t('fields.clinicPhoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        control={control}
        name="feePaise"
        label={t('fields.fee')}
        hint={t('fields.feeHint')}
        inputMode="numeric"
      />
      <FormField
        component={PositionField}
        control={control}
        name="position"
        area={area}
        label={t('fields.position')}
        hint={t('fields.positionHint')}
      />
    </>
  );
};

const styles = StyleSheet.create({
  mapFrame: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.outline,
  },
  map: { height: 200 },
});
