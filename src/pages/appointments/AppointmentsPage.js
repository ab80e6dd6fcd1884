import {
  isUpcomingAppointment,
  MAX_UPCOMING_APPOINTMENTS,
} from '@kushal/domain/appointments/appointmentRules.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { appointmentsApi } from '../../database/appointments/appointmentsApi.js';
import { useNow } from '../../hooks/useNow.js';
import { usePagedLiveQuery } from '../../hooks/usePagedLiveQuery.js';
import { navigateToTab } from '../../routes/app.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { SegmentedControl } from '../../widgets/SegmentedControl.js';
import { AppointmentCard } from './AppointmentCard.js';
import { useUpcomingAppointments } from './useUpcomingAppointments.js';

const VIEWS = ['upcoming', 'past'];

const renderAppointment = ({ item }) => <AppointmentCard appointment={item} />;

/** The history holds upcoming appointments too, so one page is larger than their limit. */
const usePastAppointments = ({ skip }) => {
  const now = useNow();
  const options = { skip, pageSize: MAX_UPCOMING_APPOINTMENTS + 10 };
  const result = usePagedLiveQuery(appointmentsApi.endpoints.watchAppointmentHistory, {}, options);
  const appointments = useMemo(
    () => result.currentData?.filter(appointment => !isUpcomingAppointment(appointment, now)),
    [result.currentData, now]
  );
  return { ...result, currentData: appointments };
};

export const AppointmentsPage = ({ navigation }) => {
  const { t } = useTranslation('appointments');
  const [view, setView] = useState('upcoming');
  const queries = {
    upcoming: useUpcomingAppointments(),
    past: usePastAppointments({ skip: view !== 'past' }),
  };
  const options = VIEWS.map(value => ({ value, label: t(`list.${value}.label`) }));

  return (
    <Page
      title={t('list.title')}
      toolbar={<SegmentedControl options={options} value={view} onChange={setView} />}
      isScrollable={false}
    >
      <PagedList
        key={view}
        query={queries[view]}
        renderItem={renderAppointment}
        emptyState={
          <EmptyState
            pictogram="calendar"
            title={t(`list.${view}.emptyTitle`)}
            message={t(`list.${view}.emptyMessage`)}
            actionLabel={t('findDoctor')}
            onAction={() => navigateToTab(navigation, DOCTOR_ROUTES.DOCTORS)}
          />
        }
      />
    </Page>
  );
};
