import { isUpcomingAppointment } from '@kushal/domain/appointments/appointmentRules.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useNow } from '../../hooks/useNow.js';
import { nextAppointmentReceived } from '../../reducers/appointments.js';
import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';
import { selectNextAppointment } from '../../selectors/appointments.js';
import { Column } from '../../widgets/Column.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { AppointmentCard } from './AppointmentCard.js';
import { JoinVideoButton } from './JoinVideoButton.js';
import { useUpcomingAppointments } from './useUpcomingAppointments.js';

/** Home's next appointment. It paints the stored one first, and nothing when there is none. */
export const NextAppointmentSection = () => {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const now = useNow();
  const { currentData: appointments } = useUpcomingAppointments();
  const liveAppointment = appointments && (appointments[0] ?? null);
  const appointment = useSelector(selectNextAppointment);

  useEffect(() => {
    if (liveAppointment !== undefined) dispatch(nextAppointmentReceived(liveAppointment));
  }, [dispatch, liveAppointment]);

  if (!appointment || !isUpcomingAppointment(appointment, now)) return null;

  return (
    <Column gap="sm">
      <SectionHeader
        title={t('next')}
        actionLabel={t('actions.seeAll')}
        onAction={() => navigation.navigate(APPOINTMENT_ROUTES.APPOINTMENTS)}
      />
      <AppointmentCard appointment={appointment} />
      <JoinVideoButton appointment={appointment} now={now} />
    </Column>
  );
};
