import { listDoctorTransitions } from '@kushal/domain/appointments/appointmentRules.js';
import { SECOND_MS } from '@kushal/domain/common/time.js';
import { canPrescribeFor } from '@kushal/domain/prescriptions/prescribing.js';
import { canJoinVideoVisit } from '@kushal/domain/video/room.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWatchAppointmentQuery } from '../../database/appointments/appointmentsApi.js';
import { useLinks } from '../../hooks/useLinks.js';
import { useNow } from '../../hooks/useNow.js';
import { CHAT_ROUTES } from '../../routes/chat.js';
import { PRESCRIPTION_ROUTES } from '../../routes/prescriptions.js';
import { RECORD_ROUTES } from '../../routes/records.js';
import { SPACING } from '../../styles/tokens.js';
import { formatPhoneNumber } from '../../utilities/formatPhoneNumber.js';
import { AppText } from '../../widgets/AppText.js';
import { Avatar } from '../../widgets/Avatar.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { ConfirmSheet } from '../../widgets/ConfirmSheet.js';
import { DetailSkeleton } from '../../widgets/DetailSkeleton.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { ReasonSheet } from '../../widgets/ReasonSheet.js';
import { Row } from '../../widgets/Row.js';
import { Tag } from '../../widgets/Tag.js';
import { formatPatient } from './formatPatient.js';
import { JoinVideoButton } from './JoinVideoButton.js';
import { RequestActions } from './RequestActions.js';
import { StatusTag } from './StatusTag.js';
import { TimeRow } from './TimeRow.js';
import { useSetStatus } from './useSetStatus.js';

const PatientCard = ({ appointment }) => {
  const { t } = useTranslation('appointments');
  const { patient, reason, status, statusReason, emergency } = appointment;

  return (
    <Card isList>
      <Row gap="md" style={styles.identity}>
        <Avatar name={patient?.name ?? t('formerPatient')} size={52} />
        <Column fill gap="xs">
          <AppText variant="subheading">{formatPatient(appointment, t)}</AppText>
          <Row wrap>
            <StatusTag status={status} />
            {emergency && <Tag tone="error" label={t('emergency.tag')} />}
            {patient?.sex && <Tag tone="neutral" label={t(`sexes.${patient.sex}`)} />}
          </Row>
        </Column>
      </Row>
      <TimeRow appointment={appointment} />
      {reason !== '' && (
        <ListRow icon="text-box-outline" overline={t('booking.reason')} title={reason} />
      )}
      {statusReason && (
        <ListRow
          icon="information-outline"
          overline={t(`statuses.${status}`)}
          title={statusReason}
        />
      )}
    </Card>
  );
};

const PatientActions = ({ appointment }) => {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { dialNumber } = useLinks();
  const { id: appointmentId, doctorId, userId: patientUserId, patientPhone, status } = appointment;
  const chatParams = {
    doctorId,
    patientUserId,
    appointmentId,
    patientName: appointment.patient.name,
  };
  const isAccepted = ['confirmed', 'completed'].includes(status);

  return (
    <Card isList>
      {canPrescribeFor(appointment) && (
        <ListRow
          icon="prescription"
          title={t('doctor.writePrescription')}
          onPress={() =>
            navigation.navigate(PRESCRIPTION_ROUTES.PRESCRIPTION_FORM, { appointmentId })
          }
        />
      )}
      <ListRow
        icon="file-document-outline"
        title={t('doctor.sharedRecords')}
        onPress={() => navigation.navigate(RECORD_ROUTES.SHARED_RECORDS, { patientUserId })}
      />
      <ListRow
        icon="chat-outline"
        title={t('chat')}
        onPress={() => navigation.navigate(CHAT_ROUTES.CHAT, chatParams)}
      />
      {isAccepted && patientPhone && (
        <ListRow
          icon="phone-outline"
          title={t('doctor.callPatient')}
          subtitle={formatPhoneNumber(patientPhone)}
          onPress={() => dialNumber(patientPhone)}
        />
      )}
    </Card>
  );
};

/** No-show and cancellation, each of which asks first. */
const ClosingActions = ({ appointment, transitions }) => {
  const { t } = useTranslation('appointments');
  const setStatus = useSetStatus(appointment);
  const [askedStatus, setAskedStatus] = useState(null);
  const closeSheet = () => setAskedStatus(null);

  return (
    <>
      <Card isList>
        {transitions.includes('no_show') && (
          <ListRow
            icon="account-question-outline"
            title={t('doctor.noShow')}
            onPress={() => setAskedStatus('no_show')}
          />
        )}
        <ListRow
          icon="calendar-remove-outline"
          color="error"
          title={t('detail.cancel')}
          onPress={() => setAskedStatus('cancelled')}
        />
      </Card>
      <ConfirmSheet
        isVisible={askedStatus === 'no_show'}
        title={t('doctor.noShow')}
        message={t('doctor.noShowMessage')}
        confirmLabel={t('doctor.confirmNoShow')}
        onConfirm={() => setStatus('no_show')}
        onClose={closeSheet}
      />
      {askedStatus === 'cancelled' && (
        <ReasonSheet
          title={t('detail.cancelTitle')}
          message={t('doctor.reasonMessage')}
          confirmLabel={t('detail.confirmCancel')}
          onConfirm={reason => setStatus('cancelled', reason)}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

const VisitActions = ({ appointment, now }) => {
  const { t } = useTranslation('appointments');
  const setStatus = useSetStatus(appointment);

  return (
    <Row wrap align="stretch">
      <Button
        fill
        variant={canJoinVideoVisit(appointment, now) ? 'outlined' : 'filled'}
        label={t('doctor.complete')}
        onPress={() => setStatus('completed')}
      />
      <JoinVideoButton fill appointment={appointment} now={now} />
    </Row>
  );
};

/** An appointment as its doctor sees it, live. Params: appointmentId. */
export const DoctorAppointmentPage = ({ route }) => {
  const { t } = useTranslation('appointments');
  const now = useNow(5 * SECOND_MS);
  const appointmentQuery = useWatchAppointmentQuery(route.params.appointmentId);
  const appointment = appointmentQuery.currentData;
  const transitions = appointment ? listDoctorTransitions(appointment, now) : [];
  const canJoin = Boolean(appointment) && canJoinVideoVisit(appointment, now);

  const footer =
    (transitions.includes('declined') && <RequestActions appointment={appointment} now={now} />) ||
    (transitions.includes('completed') && <VisitActions appointment={appointment} now={now} />) ||
    (canJoin && <JoinVideoButton appointment={appointment} now={now} />);

  return (
    <Page title={t('detail.title')} footer={footer}>
      <QueryView query={appointmentQuery} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            <PatientCard appointment={appointment} />
            {appointment.userId && <PatientActions appointment={appointment} />}
            {transitions.includes('cancelled') && (
              <ClosingActions appointment={appointment} transitions={transitions} />
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
};

const styles = StyleSheet.create({
  identity: { paddingVertical: SPACING.md },
});
