import { useTranslation } from 'react-i18next';

import { useWatchAppointmentQuery } from '../../database/appointments/appointmentsApi.js';
import { useJoinVideoVisitQuery } from '../../database/video/videoApi.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useQueryStatus } from '../../hooks/useQueryStatus.js';
import { useServices } from '../../hooks/useServices.js';
import { Button } from '../../widgets/Button.js';
import { ErrorState } from '../../widgets/ErrorState.js';
import { Page } from '../../widgets/Page.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { CallPage } from './CallPage.js';
import { useLocalMedia } from './useLocalMedia.js';
import { VisitMessagePage } from './VisitMessagePage.js';

/** Opens the camera and the microphone, then shows the call. */
const MediaGate = ({ appointment, room }) => {
  const { t } = useTranslation('video');
  const { permissions } = useServices();
  const { status, stream, retry } = useLocalMedia();

  if (stream) return <CallPage appointment={appointment} room={room} localStream={stream} />;
  return (
    <VisitMessagePage
      appointment={appointment}
      kind={status}
      onRetry={status === 'opening' ? undefined : retry}
    >
      {status === 'blocked' && (
        <Button label={t('actions.openSettings')} onPress={() => permissions.openSettings()} />
      )}
    </VisitMessagePage>
  );
};

export const VideoVisitPage = ({ route: { params } }) => {
  const { t } = useTranslation('video');
  const { formatDateTime } = useFormatters();
  const appointmentQuery = useWatchAppointmentQuery(params.appointmentId);
  const roomQuery = useJoinVideoVisitQuery(params.appointmentId);
  const appointmentStatus = useQueryStatus(appointmentQuery);
  const roomStatus = useQueryStatus(roomQuery);
  const appointment = appointmentQuery.currentData;

  if (appointmentStatus.status === 'ready') {
    const reason = roomStatus.error?.reason;
    if (appointment.status !== 'confirmed' || reason === 'room_closed') {
      return <VisitMessagePage appointment={appointment} kind="closed" />;
    }
    if (reason === 'room_not_open') {
      const values = { time: formatDateTime(appointment.start) };
      return (
        <VisitMessagePage
          appointment={appointment}
          kind="early"
          values={values}
          pictogram="calendar"
          onRetry={roomQuery.refetch}
        />
      );
    }
    if (roomStatus.status === 'ready')
      return <MediaGate appointment={appointment} room={roomQuery.currentData} />;
  }

  const error = appointmentStatus.error ?? roomStatus.error;
  const refetchAll = () => Promise.all([appointmentQuery.refetch(), roomQuery.refetch()]);
  return (
    <Page title={t('title')}>
      {error ? (
        <ErrorState error={error} onRetry={refetchAll} />
      ) : (
        <Skeleton count={1} leading="circle" hasFooter />
      )}
    </Page>
  );
};
