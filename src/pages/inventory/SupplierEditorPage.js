import { SUPPLIER_KINDS } from '@kushal/domain/catalogue/limits.js';
import { collapseWhitespace } from '@kushal/domain/common/normalize.js';
import { useTranslation } from 'react-i18next';

import { useSaveSupplierMutation } from '../../database/inventory/inventoryApi.js';
import { validateSupplierForm } from '../../generated/catalogueValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToast } from '../../hooks/useToast.js';
import { Card } from '../../widgets/Card.js';
import { ChoiceField } from '../../widgets/form/ChoiceField.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { SwitchRow } from '../../widgets/SwitchRow.js';

const toSupplier = ({ name, kind, active }) => ({ name: collapseWhitespace(name), kind, active });

/** Adds a supplier, or edits the `supplier` document in the route's params. */
export const SupplierEditorPage = ({ navigation, route }) => {
  const { supplier } = route.params ?? {};
  const { t } = useTranslation('inventory');
  const showToast = useToast();
  const [saveSupplier] = useSaveSupplierMutation();
  const form = useSchemaForm({
    validate: validateSupplierForm,
    defaultValues: supplier ?? { name: '', kind: 'supplier', active: true },
    toData: toSupplier,
  });
  const { control } = form;

  const saveAndClose = async data => {
    await saveSupplier({ ...data, supplierId: supplier?.id ?? null }).unwrap();
    showToast({ message: t('saved', { name: data.name }) });
    navigation.goBack();
  };

  return (
    <FormPage
      title={t(supplier ? 'suppliers.editTitle' : 'suppliers.addTitle')}
      form={form}
      onSubmit={saveAndClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('suppliers.name')}
        autoCapitalize="words"
      />
      <FormField
        component={ChoiceField}
        control={control}
        name="kind"
        label={t('suppliers.kind')}
        options={SUPPLIER_KINDS.map(value => ({ value, label: t(`suppliers.kinds.${value}`) }))}
      />
      <Card isList>
        <FormField
          component={SwitchRow}
          control={control}
          name="active"
          title={t('suppliers.active')}
          subtitle={t('suppliers.activeHint')}
        />
      </Card>
    </FormPage>
  );
};
