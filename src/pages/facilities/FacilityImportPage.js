import { MAX_IMPORT_BYTES } from '@kushal/domain/facilities/limits.js';
import { fromByteArray } from 'base64-js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportFacilitiesMutation } from '../../database/facilities/facilitiesApi.js';
import { useServices } from '../../hooks/useServices.js';
import { navigateToTab } from '../../routes/app.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { reportAppError } from '../../utilities/toAppError.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { ErrorNotice } from '../../widgets/ErrorNotice.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Page } from '../../widgets/Page.js';
import { ImportPreview } from './ImportPreview.js';

/** Replaces the two shared errors whose usual text describes another kind of file. */
const describeFileError = ({ reason, details }, t) => {
  if (reason === 'file_too_large') return { reason: 'facility_file_too_large' };
  if (reason !== 'missing_columns') return { reason, details };
  const columns = details.fields.map(field => t(`fields.${field}`)).join(', ');
  return { reason: 'facility_columns_missing', details: { columns } };
};

export const FacilityImportPage = ({ navigation }) => {
  const { t } = useTranslation('facilities');
  const { documentPicker, crashReporter } = useServices();
  const [importFacilities] = useImportFacilitiesMutation();
  const [file, setFile] = useState(null);
  const [error, setError] = useState(null);
  const [importedCount, setImportedCount] = useState(null);

  const showError = thrownError => setError(reportAppError(thrownError, crashReporter));

  const previewFile = async () => {
    const pickedFile = await documentPicker.pickFile({ kind: 'table', maxBytes: MAX_IMPORT_BYTES });
    if (!pickedFile) return;
    setError(null);
    setFile(null);
    const fileBase64 = fromByteArray(pickedFile.bytes);
    const preview = await importFacilities({ fileBase64, isDryRun: true }).unwrap();
    setFile({ name: pickedFile.name, fileBase64, preview });
  };

  const applyImport = async () => {
    setError(null);
    const result = await importFacilities({
      fileBase64: file.fileBase64,
      isDryRun: false,
    }).unwrap();
    setImportedCount(result.newCount);
  };

  if (importedCount !== null) {
    return (
      <Page title={t('import.title')}>
        <EmptyState
          pictogram="checklist"
          title={t('import.done', { count: importedCount })}
          message={t('import.verifyNext')}
          actionLabel={t('import.openQueue')}
          onAction={() =>
            navigateToTab(navigation, DOCTOR_ROUTES.VERIFICATION, { segment: 'facilities' })
          }
        />
      </Page>
    );
  }

  const newCount = file?.preview.newCount ?? 0;

  return (
    <Page
      title={t('import.title')}
      footer={
        <>
          <ErrorNotice error={error && describeFileError(error, t)} />
          {newCount > 0 && (
            <Button
              label={t('import.apply', { count: newCount })}
              onPress={() => applyImport().catch(showError)}
            />
          )}
          <Button
            variant={newCount > 0 ? 'text' : 'filled'}
            icon="file-upload-outline"
            label={t(file ? 'import.chooseAnother' : 'import.chooseFile')}
            onPress={() => previewFile().catch(showError)}
          />
        </>
      }
    >
      {file ? (
        <ImportPreview fileName={file.name} preview={file.preview} />
      ) : (
        <>
          <EmptyState
            pictogram="hospital"
            title={t('import.introTitle')}
            message={t('import.intro')}
          />
          <Card isList>
            <ListRow
              icon="table-column"
              title={t('import.requiredTitle')}
              subtitle={t('import.required')}
            />
            <ListRow
              icon="table-column-plus-after"
              title={t('import.optionalTitle')}
              subtitle={t('import.optional')}
            />
          </Card>
        </>
      )}
    </Page>
  );
};
