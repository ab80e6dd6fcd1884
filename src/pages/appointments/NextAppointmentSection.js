import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow.js';
import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';
import { Column } from '../../widgets/Column.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { AppointmentCard } from './AppointmentCard.js';
import { JoinVideoButton } from './JoinVideoButton.js';
import { useUpcomingAppointments } from './useUpcomingAppointments.js';

/** Home's next appointment. It paints the stored one first, and nothing when there is none. */
export const NextAppointmentSection = () => {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const now = useNow();
  const appointment = useUpcomingAppointments().currentData?.[0];
  if (!appointment) return null;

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
