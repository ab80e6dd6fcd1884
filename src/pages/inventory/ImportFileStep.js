import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@kushal/domain/catalogue/limits.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';
import { fromByteArray } from 'base64-js';
import { useTranslation } from 'react-i18next';

import { parseCountInput } from './formValues.js';
import { usePreviewPriceListMutation } from '../../database/inventory/inventoryApi.js';
import { validateImportOptionsForm } from '../../generated/catalogueValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useServices } from '../../hooks/useServices.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { FieldRow } from '../../widgets/form/FieldRow.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { Pictogram } from '../../widgets/Pictogram.js';
import { Row } from '../../widgets/Row.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { SwitchRow } from '../../widgets/SwitchRow.js';

const DEFAULT_OPTIONS = { defaultStock: '0', defaultDiscountPct: '0', confirmCompositions: false };

const LIMITS = {
  megabytes: MAX_IMPORT_BYTES / 1024 / 1024,
  rowThousands: MAX_IMPORT_ROW_COUNT / 1000,
};

/** Other uploads share these reasons, but have other limits and columns. */
const PRICE_LIST_REASONS = {
  file_too_large: 'price_list_too_large',
  too_many_rows: 'price_list_too_large',
  missing_columns: 'price_list_header_missing',
};

const toOptions = values => ({
  ...values,
  defaultStock: parseCountInput(values.defaultStock),
  defaultDiscountPct: parseCountInput(values.defaultDiscountPct),
});

/** Takes the options and the file, then calls `onPreview(preview, options)`. */
export const ImportFileStep = ({ options = DEFAULT_OPTIONS, onPreview, ...pageProps }) => {
  const { t } = useTranslation('inventory');
  const { documentPicker } = useServices();
  const [previewPriceList, { isLoading }] = usePreviewPriceListMutation();
  const form = useSchemaForm({
    validate: validateImportOptionsForm,
    defaultValues: options,
    toData: toOptions,
  });
  const { control } = form;

  const previewPickedFile = async data => {
    try {
      const file = await documentPicker.pickFile({ kind: 'table', maxBytes: MAX_IMPORT_BYTES });
      if (!file) return;
      const request = { ...data, fileName: file.name, fileBase64: fromByteArray(file.bytes) };
      const preview = await previewPriceList(request).unwrap();
      onPreview({ ...preview, fileName: file.name }, form.getValues());
    } catch (error) {
      const reason = PRICE_LIST_REASONS[error.reason];
      throw reason ? new DomainError(reason, LIMITS) : error;
    }
  };

  return (
    <FormPage
      form={form}
      submitLabel={t(isLoading ? 'import.reading' : 'import.chooseFile')}
      onSubmit={previewPickedFile}
      {...pageProps}
    >
      <Card>
        <Row gap="md">
          <Pictogram name="checklist" size={64} tone="primary" />
          <Column fill>
            <AppText variant="strong">{t('import.formats')}</AppText>
            <AppText variant="caption" color="secondaryText">
              {t('import.limits', LIMITS)}
            </AppText>
          </Column>
        </Row>
        <AppText variant="caption" color="secondaryText">
          {t('import.explanation')}
        </AppText>
      </Card>
      <SectionHeader title={t('import.defaults')} subtitle={t('import.defaultsHint')} />
      <FieldRow>
        {[
          ['defaultStock', 'fields.stock'],
          ['defaultDiscountPct', 'product.discount'],
        ].map(([name, labelKey]) => (
          <FormTextField
            key={name}
            fill
            control={control}
            name={name}
            label={t(labelKey)}
            inputMode="numeric"
            selectTextOnFocus
          />
        ))}
      </FieldRow>
      <Card isList>
        <FormField
          component={SwitchRow}
          control={control}
          name="confirmCompositions"
          title={t('import.confirmCompositions')}
          subtitle={t('import.confirmCompositionsHint')}
        />
      </Card>
    </FormPage>
  );
};
