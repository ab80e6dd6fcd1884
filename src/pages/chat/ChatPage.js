import { buildThreadId, getOtherSide, getSide } from '@kushal/domain/chat/threads.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFindSharedAppointmentQuery, useWatchThreadQuery } from '../../database/chat/chatApi.js';
import { useGetDoctorQuery } from '../../database/doctors/doctorsApi.js';
import { selectUserId } from '../../selectors/session.js';
import { Page } from '../../widgets/Page.js';
import { ChatMenu } from './ChatMenu.js';
import { ChatTitle } from './ChatTitle.js';
import { ClosedChatNotice } from './ClosedChatNotice.js';
import { Composer } from './Composer.js';
import { EmergencyBanner } from './EmergencyBanner.js';
import { MessageList } from './MessageList.js';

/** Returns why no message can be sent, as a key of the `closed` strings, or null. */
const getClosedReason = ({ participants, side, thread, doctorError }) => {
  if (participants.patientUserId === participants.doctorId) return 'ownProfile';
  if (thread?.blockedBy[side]) return 'blockedBySelf';
  if (thread?.blockedBy[getOtherSide(side)]) return 'blockedByOther';
  return ['not_found', 'permission_denied'].includes(doctorError?.reason)
    ? 'doctorUnavailable'
    : null;
};

export const ChatPage = ({ route: { params } }) => {
  const { t } = useTranslation('chat');
  const userId = useSelector(selectUserId);
  const { doctorId, patientUserId = userId } = params;
  const participants = useMemo(() => ({ patientUserId, doctorId }), [patientUserId, doctorId]);
  const side = getSide(participants, userId);
  const isPatient = side === 'patient';
  const { currentData: thread } = useWatchThreadQuery(participants);
  const { currentData: doctor, error: doctorError } = useGetDoctorQuery(doctorId, {
    skip: !isPatient,
  });
  const { currentData: appointment, isLoading: isFindingAppointment } =
    useFindSharedAppointmentQuery(participants, { skip: isPatient || Boolean(thread) });

  const closedReason = getClosedReason({ participants, side, thread, doctorError });
  const patient = isPatient ? null : (thread ?? appointment)?.patient;
  const doctorName = doctor?.name ?? thread?.doctorName;
  const name = isPatient ? doctorName : patient?.name;
  const displayName = isPatient && name ? t('doctorName', { name }) : name;

  return (
    <Page
      key={buildThreadId(participants)}
      isScrollable={false}
      offlineMessage={t('offline')}
      title={
        name ? (
          <ChatTitle name={name} displayName={displayName} doctor={doctor} patient={patient} />
        ) : (
          t('title')
        )
      }
      actions={
        thread && (
          <ChatMenu
            participants={participants}
            name={displayName}
            isBlocked={thread.blockedBy[side]}
          />
        )
      }
      footer={
        closedReason ? (
          <ClosedChatNotice participants={participants} closedReason={closedReason} />
        ) : (
          <Composer
            participants={participants}
            appointmentId={appointment?.id}
            isDisabled={isFindingAppointment}
            doctor={isPatient && name ? { id: doctorId, name } : null}
          />
        )
      }
    >
      {isPatient && <EmergencyBanner />}
      <MessageList participants={participants} side={side} closedReason={closedReason} />
    </Page>
  );
};
