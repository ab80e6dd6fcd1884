import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectUserId } from '../../selectors/session.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { HeaderLink } from '../../widgets/HeaderLink.js';
import { Page } from '../../widgets/Page.js';
import { SharedRecordsPanel } from '../../widgets/records/SharedRecordsPanel.js';
import { CallControls } from './CallControls.js';
import { CallStage } from './CallStage.js';
import { useCall } from './useCall.js';
import { VisitMessagePage } from './VisitMessagePage.js';

/** Becomes true at `instant`, and then stays true. */
const useHasPassed = instant => {
  const [hasPassed, setHasPassed] = useState(() => Date.now() >= instant);
  useEffect(() => {
    const timer = setTimeout(() => setHasPassed(true), instant - Date.now());
    return () => clearTimeout(timer);
  }, [instant]);
  return hasPassed;
};

/** The waiting room and the call. `room` is the result of joinVideoVisit. */
export const CallPage = ({ appointment, room, localStream }) => {
  const { t } = useTranslation('video');
  const navigation = useNavigation();
  const isDoctor = useSelector(selectUserId) === appointment.doctorId;
  const isOpen = useHasPassed(room.opensAt);
  const call = useCall({ appointment, iceServers: room.iceServers, localStream, isOpen });
  const [areRecordsVisible, setAreRecordsVisible] = useState(false);

  if (call.status === 'failed') {
    return (
      <VisitMessagePage
        appointment={appointment}
        kind="failed"
        pictogram="offline"
        onRetry={call.retry}
      />
    );
  }

  const name = isDoctor ? appointment.patient.name : appointment.doctorName;
  const displayName = isDoctor ? name : t('doctorName', { name });

  return (
    <Page
      title={displayName}
      isScrollable={false}
      actions={
        <HeaderLink
          icon="file-document-outline"
          label={t('records')}
          onPress={() => setAreRecordsVisible(true)}
        />
      }
      footer={<CallControls call={call} onHangUp={() => navigation.goBack()} />}
    >
      <CallStage
        call={call}
        localStream={localStream}
        peer={{ name, displayName }}
        opensAt={isOpen ? null : room.opensAt}
      />
      <BottomSheet
        isVisible={areRecordsVisible}
        title={t('sharedRecords')}
        onClose={() => setAreRecordsVisible(false)}
      >
        <SharedRecordsPanel patientUserId={appointment.userId} doctorId={appointment.doctorId} />
      </BottomSheet>
    </Page>
  );
};
