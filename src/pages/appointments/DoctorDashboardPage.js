import { getKolkataDate, SECOND_MS } from '@kushal/domain/common/time.js';
import { PAEDIATRICIAN } from '@kushal/domain/doctors/specializations.js';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  TASK_LIMIT,
  useWatchDoctorDayQuery,
  useWatchDoctorRequestsQuery,
  useWatchUnclosedAppointmentsQuery,
} from '../../database/appointments/appointmentsApi.js';
import { useLiveDoctor } from '../../hooks/useLiveDoctor.js';
import { useNow } from '../../hooks/useNow.js';
import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { selectUserId } from '../../selectors/session.js';
import { Card } from '../../widgets/Card.js';
import { DayStrip } from '../../widgets/doctors/DayStrip.js';
import { FigureRow } from '../../widgets/doctors/FigureRow.js';
import { OnCallSwitch } from '../../widgets/doctors/OnCallSwitch.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { ErrorNotice } from '../../widgets/ErrorNotice.js';
import { InboxButton } from '../../widgets/InboxButton.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { RequestCard } from './RequestCard.js';
import { ScheduleRow } from './ScheduleRow.js';

const SCHEDULED_STATUSES = ['confirmed', 'completed', 'no_show'];

/** Further requests are collapsed, so that they do not push the schedule off the screen. */
const COLLAPSED_REQUEST_COUNT = 2;

const listScheduled = appointments =>
  appointments.filter(({ status }) => SCHEDULED_STATUSES.includes(status));

const ScheduleCard = ({ appointments, ...rowProps }) => (
  <Card isList>
    {appointments.map(appointment => (
      <ScheduleRow key={appointment.id} appointment={appointment} {...rowProps} />
    ))}
  </Card>
);

/** Patients still to be seen come first, so that the next one is at the top all day. */
const DaySchedule = ({ appointments, ...rowProps }) => {
  const { t } = useTranslation('appointments');
  const waitingAppointments = appointments.filter(({ status }) => status === 'confirmed');
  const closedAppointments = appointments.filter(({ status }) => status !== 'confirmed');

  return (
    <>
      {waitingAppointments.length > 0 && (
        <ScheduleCard appointments={waitingAppointments} {...rowProps} />
      )}
      {closedAppointments.length > 0 && (
        <>
          <SectionHeader title={t('dashboard.closed')} />
          <ScheduleCard appointments={closedAppointments} {...rowProps} />
        </>
      )}
    </>
  );
};

const RequestList = ({ requests, ...cardProps }) => {
  const { t } = useTranslation('appointments');
  const [isExpanded, setIsExpanded] = useState(false);
  const shownRequests = isExpanded ? requests : requests.slice(0, COLLAPSED_REQUEST_COUNT);

  return (
    <>
      <SectionHeader
        title={t('dashboard.requests')}
        actionLabel={t('actions.seeAll')}
        onAction={shownRequests.length < requests.length ? () => setIsExpanded(true) : undefined}
      />
      {shownRequests.map(appointment => (
        <RequestCard key={appointment.id} appointment={appointment} {...cardProps} />
      ))}
    </>
  );
};

const DayFigures = ({ appointments, requestCount }) => {
  const { t } = useTranslation('appointments');
  const seenCount = appointments.filter(({ status }) => status === 'completed').length;
  const figures = [
    { value: listScheduled(appointments).length, label: t('dashboard.booked') },
    { value: seenCount, label: t('dashboard.seen') },
    {
      value: requestCount < TASK_LIMIT ? requestCount : `${TASK_LIMIT}+`,
      label: t('dashboard.toConfirm'),
      color: requestCount ? 'primary' : 'text',
    },
  ];
  return <FigureRow figures={figures} />;
};

/** The doctor's Today tab: requests for any day, and one day's schedule. */
export const DoctorDashboardPage = ({ navigation }) => {
  const { t } = useTranslation('appointments');
  const now = useNow(15 * SECOND_MS);
  const today = getKolkataDate(now);
  const [chosenDate, setChosenDate] = useState(today);
  const date = chosenDate < today ? today : chosenDate;
  const { currentData: doctor } = useLiveDoctor(useSelector(selectUserId));
  const { currentData: todayAppointments } = useWatchDoctorDayQuery(today);
  const dayQuery = useWatchDoctorDayQuery(date);
  const requestsQuery = useWatchDoctorRequestsQuery();
  const requests = requestsQuery.currentData ?? [];
  const { currentData: unclosedAppointments = [] } = useWatchUnclosedAppointmentsQuery(today);

  const openAppointment = useCallback(
    appointmentId => navigation.navigate(APPOINTMENT_ROUTES.DOCTOR_APPOINTMENT, { appointmentId }),
    [navigation]
  );
  const rowProps = { now, onOpen: openAppointment };

  const renderSchedule = appointments =>
    listScheduled(appointments).length > 0 ? (
      <DaySchedule appointments={listScheduled(appointments)} {...rowProps} />
    ) : (
      <EmptyState
        pictogram="calendar"
        title={t('dashboard.emptyTitle')}
        message={t('dashboard.emptyMessage')}
        actionLabel={t('dashboard.openSlots')}
        onAction={() => navigation.navigate(DOCTOR_ROUTES.SLOTS)}
      />
    );

  return (
    <Page title={t('tabs.DoctorDashboard')} actions={<InboxButton />}>
      {todayAppointments && (
        <DayFigures appointments={todayAppointments} requestCount={requests.length} />
      )}
      {doctor?.specialization === PAEDIATRICIAN && (
        <Card isList>
          <OnCallSwitch doctor={doctor} />
        </Card>
      )}
      {requests.length > 0 && <RequestList requests={requests} {...rowProps} />}
      {!dayQuery.error && (
        <ErrorNotice error={requestsQuery.error} onRetry={requestsQuery.refetch} />
      )}
      <SectionHeader title={t('dashboard.schedule')} />
      <DayStrip today={today} selectedDate={date} onSelect={setChosenDate} />
      <QueryView query={dayQuery} skeleton={<Skeleton leading="circle" />}>
        {renderSchedule}
      </QueryView>
      {unclosedAppointments.length > 0 && (
        <>
          <SectionHeader title={t('dashboard.unclosed')} subtitle={t('dashboard.unclosedHint')} />
          <ScheduleCard appointments={unclosedAppointments} hasDate {...rowProps} />
        </>
      )}
    </Page>
  );
};
