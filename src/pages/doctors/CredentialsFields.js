import { collapseWhitespace, normalizeDigits } from '@kushal/domain/common/normalize.js';
import { credentialsFormSchema } from '@kushal/domain/doctors/schemas.js';
import { SPECIALIZATIONS } from '@kushal/domain/doctors/specializations.js';
import { useTranslation } from 'react-i18next';

import { validateCredentialsForm } from '../../generated/doctorsValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { ChoiceField } from '../../widgets/form/ChoiceField.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';

const { properties: FIELD_SCHEMAS } = credentialsFormSchema;

const mapCredentials = getValue =>
  Object.fromEntries(Object.keys(FIELD_SCHEMAS).map(name => [name, getValue(name)]));

export const toCredentials = values =>
  mapCredentials(name => collapseWhitespace(normalizeDigits(values[name])));

/** The form for `CredentialsFields`, filled from any fields of `initialValues`. */
export const useCredentialsForm = initialValues =>
  useSchemaForm({
    validate: validateCredentialsForm,
    defaultValues: mapCredentials(name => initialValues[name] ?? ''),
    toData: toCredentials,
  });

export const CredentialsFields = ({ form: { control } }) => {
  const { t } = useTranslation('doctors');
  const getFieldProps = name => ({
    control,
    name,
    label: t(`fields.${name}`),
    maxLength: FIELD_SCHEMAS[name].maxLength,
    autoCorrect: false,
  });

  return (
    <>
      <FormTextField
        {...getFieldProps('name')}
        hint={t('fields.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField
        {...getFieldProps('qualifications')}
        hint={t('fields.qualificationsHint')}
        autoCapitalize="characters"
      />
      <FormTextField
        {...getFieldProps('council')}
        hint={t('fields.councilHint')}
        autoCapitalize="characters"
      />
      <FormTextField {...getFieldProps('regNumber')} autoCapitalize="characters" />
      <FormField
        component={ChoiceField}
        control={control}
        name="specialization"
        label={t('fields.specialization')}
        options={SPECIALIZATIONS.map(value => ({ value, label: t(`specializations.${value}`) }))}
      />
    </>
  );
};
