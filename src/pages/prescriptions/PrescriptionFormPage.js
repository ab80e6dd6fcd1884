import { canPrescribeFor } from '@kushal/domain/prescriptions/prescribing.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useWatchAppointmentQuery } from '../../database/appointments/appointmentsApi.js';
import { useGetDoctorQuery } from '../../database/doctors/doctorsApi.js';
import { selectUserId } from '../../selectors/session.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { FormSkeleton } from '../../widgets/form/FormSkeleton.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { PrescriptionForm } from './PrescriptionForm.js';

export const PrescriptionFormPage = ({ navigation, route }) => {
  const { t } = useTranslation('prescriptions');
  const appointmentQuery = useWatchAppointmentQuery(route.params.appointmentId);
  const doctorQuery = useGetDoctorQuery(useSelector(selectUserId));
  const appointment = appointmentQuery.currentData;
  const doctor = doctorQuery.currentData;

  if (doctor && appointment?.patient && canPrescribeFor(appointment)) {
    return <PrescriptionForm appointment={appointment} doctor={doctor} />;
  }

  return (
    <Page title={t('form.title')}>
      <QueryView query={appointment ? doctorQuery : appointmentQuery} skeleton={<FormSkeleton />}>
        {() => (
          <EmptyState
            pictogram="calendar"
            title={t('form.unavailableTitle')}
            message={t('errors.appointment_not_confirmed')}
            actionLabel={t('actions.back')}
            onAction={navigation.goBack}
          />
        )}
      </QueryView>
    </Page>
  );
};
