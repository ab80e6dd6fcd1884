import { credentialsFormSchema } from '@kushal/domain/doctors/schemas.js';
import { SPECIALIZATIONS } from '@kushal/domain/doctors/specializations.js';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../widgets/form/ChoiceField.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';

const { properties: FIELD_SCHEMAS } = credentialsFormSchema;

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
