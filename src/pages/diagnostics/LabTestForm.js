import { formatPaise, parseRupees } from '@kushal/domain/common/money.js';
import { MAX_PREPARATION_LENGTH, MAX_TEST_NAME_LENGTH } from '@kushal/domain/diagnostics/limits.js';
import { searchTestNames } from '@kushal/domain/diagnostics/searchTestNames.js';
import { buildNameKey } from '@kushal/domain/facilities/buildNameKey.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useGetTestNamesQuery,
  useSaveLabTestMutation,
} from '../../database/diagnostics/labTestsApi.js';
import { validateLabTestForm } from '../../generated/diagnosticsValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { createId } from '../../utilities/createId.js';
import { Card } from '../../widgets/Card.js';
import { Chip } from '../../widgets/Chip.js';
import { ChipRow } from '../../widgets/ChipRow.js';
import { Column } from '../../widgets/Column.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { SwitchRow } from '../../widgets/SwitchRow.js';

const MAX_SUGGESTION_COUNT = 4;

const toFormValues = ({
  name = '',
  pricePaise,
  preparation = '',
  homeCollection = true,
  active = true,
}) => ({
  name,
  pricePaise: pricePaise ? formatPaise(pricePaise).replace('₹', '') : '',
  preparation,
  homeCollection,
  active,
});

const toTestFields = values => ({
  ...values,
  name: values.name.trim(),
  pricePaise: parseRupees(values.pricePaise),
  preparation: values.preparation.trim(),
});

/** Prices are compared between tests of the same name, so the names in use are offered. */
const NameSuggestions = ({ form: { control, setValue } }) => {
  const name = useWatch({ control, name: 'name' });
  const { currentData: tests = [] } = useGetTestNamesQuery();
  const suggestions = searchTestNames(tests, name).filter(
    ({ testKey }) => testKey !== buildNameKey(name)
  );

  return (
    suggestions.length > 0 && (
      <ChipRow>
        {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(test => (
          <Chip
            key={test.testKey}
            label={test.name}
            onPress={() => setValue('name', test.name, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </ChipRow>
    )
  );
};

/** Edits `labTest`, or creates one for its `facilityId` when it has no `id`. */
export const LabTestForm = ({ labTest }) => {
  const { t } = useTranslation('diagnostics');
  const navigation = useNavigation();
  const [saveLabTest] = useSaveLabTestMutation();
  const [testId] = useState(() => labTest.id ?? createId());
  const form = useSchemaForm({
    validate: validateLabTestForm,
    defaultValues: toFormValues(labTest),
    toData: toTestFields,
  });
  const { control } = form;

  const submitTest = async fields => {
    await saveLabTest({ testId, facilityId: labTest.facilityId, fields }).unwrap();
    navigation.goBack();
  };

  return (
    <FormPage
      title={t(labTest.id ? 'admin.editTest' : 'admin.addTest')}
      form={form}
      onSubmit={submitTest}
    >
      <Column gap="sm">
        <FormTextField
          control={control}
          name="name"
          label={t('admin.name')}
          hint={t('admin.nameHint')}
          maxLength={MAX_TEST_NAME_LENGTH}
        />
        <NameSuggestions form={form} />
      </Column>
      <FormTextField
        control={control}
        name="pricePaise"
        label={t('admin.price')}
        inputMode="decimal"
        maxLength={12}
      />
      <FormTextField
        control={control}
        name="preparation"
        label={t('preparation')}
        isOptional
        multiline
        maxLength={MAX_PREPARATION_LENGTH}
      />
      <Card isList>
        <FormField
          component={SwitchRow}
          control={control}
          name="homeCollection"
          icon="home-outline"
          title={t('homeCollection')}
        />
        <FormField
          component={SwitchRow}
          control={control}
          name="active"
          icon="eye-outline"
          title={t('admin.active')}
        />
      </Card>
    </FormPage>
  );
};
