import { DomainError } from '@kushal/domain/common/DomainError.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useSubmitDoctorApplicationMutation } from '../../database/doctors/practiceApi.js';
import { usePageUpload } from '../../hooks/usePageUpload.js';
import { selectSelfProfile } from '../../selectors/account.js';
import { selectUserId } from '../../selectors/session.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { FormSkeleton } from '../../widgets/form/FormSkeleton.js';
import { PagesField } from '../../widgets/form/PagesField.js';
import { Notice } from '../../widgets/Notice.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { StepIndicator } from '../../widgets/StepIndicator.js';
import { ClinicFields } from './ClinicFields.js';
import { CredentialsFields } from './CredentialsFields.js';
import { useApplication } from './useApplication.js';
import { toClinic, useClinicForm } from './useClinicForm.js';
import { toCredentials, useCredentialsForm } from './useCredentialsForm.js';

const STEP_NAMES = ['credentials', 'clinic', 'certificate'];

/** A verified doctor edits the clinic on its own page, with no verification. */
const listStepNames = doctor =>
  STEP_NAMES.filter(name => name !== 'clinic' || doctor?.verification !== 'verified');

const ApplicationForm = ({ application, doctor }) => {
  const { t } = useTranslation('doctors');
  const navigation = useNavigation();
  const selfProfile = useSelector(selectSelfProfile);
  const credentialsForm = useCredentialsForm(
    application?.credentials ?? { name: selfProfile?.name }
  );
  const clinicForm = useClinicForm(doctor);
  const upload = usePageUpload();
  const [submitApplication] = useSubmitDoctorApplicationMutation();
  const [stepNames] = useState(() => listStepNames(doctor));
  const [stepIndex, setStepIndex] = useState(0);
  const stepName = stepNames[stepIndex];
  const isLastStep = stepName === 'certificate';

  const sendApplication = async () => {
    const hasNewPages = upload.pages.length > 0;
    if (!hasNewPages && !application) throw new DomainError('certificate_required');
    await submitApplication({
      credentials: toCredentials(credentialsForm.getValues()),
      clinic: toClinic(clinicForm.getValues()),
      certificateFileIds: hasNewPages ? await upload.uploadPages() : [],
    }).unwrap();
    navigation.goBack();
  };

  return (
    <FormPage
      key={stepName}
      form={stepName === 'clinic' ? clinicForm : credentialsForm}
      title={t('application.title')}
      toolbar={
        <StepIndicator
          labels={stepNames.map(name => t(`application.steps.${name}`))}
          currentIndex={stepIndex}
        />
      }
      hasUnsavedInput={stepIndex > 0 || clinicForm.formState.isDirty || upload.pages.length > 0}
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
      submitLabel={t(isLastStep ? 'application.submit' : 'actions.continue')}
      onSubmit={isLastStep ? sendApplication : () => setStepIndex(stepIndex + 1)}
    >
      {stepName === 'credentials' && <CredentialsFields form={credentialsForm} />}
      {stepName === 'clinic' && <ClinicFields form={clinicForm} />}
      {isLastStep && (
        <>
          {application && <Notice tone="success" message={t('application.certificateKept')} />}
          <PagesField upload={upload} label={t('fields.certificate')} />
          <Notice icon="lock-outline" message={t('application.certificateNote')} />
        </>
      )}
    </FormPage>
  );
};

export const DoctorApplicationFormPage = () => {
  const { t } = useTranslation('doctors');
  const applicationQuery = useApplication(useSelector(selectUserId));

  // The form keeps the first result, so that its own submission does not remount it.
  const [initialData, setInitialData] = useState(null);
  if (!initialData && applicationQuery.currentData) setInitialData(applicationQuery.currentData);
  if (initialData) return <ApplicationForm {...initialData} />;

  return (
    <Page title={t('application.title')}>
      <QueryView query={applicationQuery} skeleton={<FormSkeleton />} />
    </Page>
  );
};
