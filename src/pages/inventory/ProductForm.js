import { PRODUCT_CATEGORIES } from '@kushal/domain/catalogue/limits.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { pickChangedFields, toProductData, toProductFormValues } from './formValues.js';
import { ProductPriceFields } from './ProductPriceFields.js';
import { ProductSafetyFields } from './ProductSafetyFields.js';
import { SupplierField } from './SupplierField.js';
import {
  useCreateProductMutation,
  useUpdateProductMutation,
} from '../../database/inventory/inventoryApi.js';
import { validateProductForm } from '../../generated/catalogueValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToast } from '../../hooks/useToast.js';
import { ChoiceField } from '../../widgets/form/ChoiceField.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';

/** The form of `product`, or of a new product. It saves only the fields that the operator changed. */
export const ProductForm = ({ product }) => {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const showToast = useToast();
  const [createProduct] = useCreateProductMutation();
  const [updateProduct] = useUpdateProductMutation();
  const [initialProduct] = useState(product);
  const form = useSchemaForm({
    validate: validateProductForm,
    defaultValues: toProductFormValues(initialProduct),
    toData: toProductData,
  });
  const { control, setValue } = form;
  const category = useWatch({ control, name: 'category' });

  const changeCategory = nextCategory => {
    setValue('category', nextCategory, { shouldDirty: true });
    if (!product) setValue('rxRequired', nextCategory === 'medicine');
  };

  const saveAndClose = async data => {
    const request = product
      ? updateProduct({ productId: product.id, changes: pickChangedFields(initialProduct, data) })
      : createProduct(data);
    await request.unwrap();
    showToast({ message: t('saved', { name: data.name }) });
    navigation.goBack();
  };

  return (
    <FormPage
      title={t(product ? 'product.editTitle' : 'product.addTitle')}
      form={form}
      onSubmit={saveAndClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        hint={t('product.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChoiceField
        value={category}
        onChange={changeCategory}
        label={t('fields.category')}
        options={PRODUCT_CATEGORIES.map(value => ({
          value,
          label: t(`catalogue:categories.${value}`),
        }))}
      />
      <ProductPriceFields control={control} product={product} />
      <ProductSafetyFields control={control} />

      <SectionHeader title={t('product.sourceSection')} />
      <FormTextField
        control={control}
        name="packLabel"
        label={t('fields.packLabel')}
        hint={t('product.packHint')}
        isOptional
      />
      <FormTextField
        control={control}
        name="manufacturer"
        label={t('fields.manufacturer')}
        autoCapitalize="words"
        isOptional
      />
      <FormField component={SupplierField} control={control} name="supplierId" />
      {(!product || product.itemCode) && (
        <FormTextField
          control={control}
          name="itemCode"
          label={t('fields.itemCode')}
          hint={t('product.itemCodeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          isOptional={!product}
          readOnly={Boolean(product)}
        />
      )}
    </FormPage>
  );
};
