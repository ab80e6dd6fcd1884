import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useUpdateClinicMutation } from '../../database/doctors/practiceApi.js';
import { useLiveDoctor } from '../../hooks/useLiveDoctor.js';
import { selectUserId } from '../../selectors/session.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { FormSkeleton } from '../../widgets/form/FormSkeleton.js';
import { Notice } from '../../widgets/Notice.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { ClinicFields } from './ClinicFields.js';
import { useClinicForm } from './useClinicForm.js';

const ClinicForm = ({ doctor }) => {
  const { t } = useTranslation('doctors');
  const navigation = useNavigation();
  const form = useClinicForm(doctor);
  const [updateClinic] = useUpdateClinicMutation();

  const saveClinic = async clinic => {
    await updateClinic(clinic).unwrap();
    navigation.goBack();
  };

  return (
    <FormPage form={form} title={t('clinic.title')} onSubmit={saveClinic}>
      <ClinicFields form={form} />
      <Notice message={t('clinic.note')} />
    </FormPage>
  );
};

export const ClinicFormPage = () => {
  const { t } = useTranslation('doctors');
  const doctorQuery = useLiveDoctor(useSelector(selectUserId));
  if (doctorQuery.currentData) return <ClinicForm doctor={doctorQuery.currentData} />;

  return (
    <Page title={t('clinic.title')}>
      <QueryView query={doctorQuery} skeleton={<FormSkeleton />} />
    </Page>
  );
};
