import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAttachLabReportMutation } from '../../database/diagnostics/labRequestsApi.js';
import { usePageUpload } from '../../hooks/usePageUpload.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { PagesField } from '../../widgets/form/PagesField.js';
import { Notice } from '../../widgets/Notice.js';

export const LabReportPage = ({
  navigation,
  route: {
    params: { requestId, patientName, test },
  },
}) => {
  const { t } = useTranslation('diagnostics');
  const [attachLabReport] = useAttachLabReportMutation();
  const upload = usePageUpload();
  const form = useForm();

  const sendReport = async () => {
    const fileIds = await upload.uploadPages();
    await attachLabReport({ requestId, fileIds }).unwrap();
    navigation.goBack();
  };

  return (
    <FormPage
      title={t('report.title')}
      form={form}
      hasUnsavedInput={upload.pages.length > 0}
      submitLabel={t('report.send')}
      onSubmit={sendReport}
    >
      <Notice tone="warning" title={`${patientName} · ${test}`} message={t('report.checkName')} />
      <PagesField upload={upload} label={t('report.pages')} />
    </FormPage>
  );
};
