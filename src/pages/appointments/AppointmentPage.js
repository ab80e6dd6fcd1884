import {
  canReviewAppointment,
  isUpcomingAppointment,
} from '@kushal/domain/appointments/appointmentRules.js';
import { SECOND_MS } from '@kushal/domain/common/time.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLinks } from '../../hooks/useLinks.js';
import { useNow } from '../../hooks/useNow.js';
import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';
import { CHAT_ROUTES } from '../../routes/chat.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { DetailSkeleton } from '../../widgets/DetailSkeleton.js';
import { ClinicCard } from '../../widgets/doctors/ClinicCard.js';
import { DoctorIdentity } from '../../widgets/doctors/DoctorIdentity.js';
import { Stars } from '../../widgets/doctors/Stars.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { SharedRecordsPanel } from '../../widgets/records/SharedRecordsPanel.js';
import { Row } from '../../widgets/Row.js';
import { ChangeActions } from './ChangeActions.js';
import { FeeRow } from './FeeRow.js';
import { JoinVideoButton } from './JoinVideoButton.js';
import { StatusCard } from './StatusCard.js';
import { TimeRow } from './TimeRow.js';
import { usePatientAppointment } from './usePatientAppointment.js';

const SharedRecordsCard = ({ appointment: { userId, doctorId } }) => {
  const { t } = useTranslation('appointments');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Card isList>
        <ListRow
          icon="file-document-outline"
          title={t('detail.records')}
          subtitle={t('detail.recordsHint')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      <BottomSheet
        isVisible={isSheetOpen}
        title={t('detail.records')}
        onClose={() => setIsSheetOpen(false)}
      >
        <SharedRecordsPanel patientUserId={userId} doctorId={doctorId} />
      </BottomSheet>
    </>
  );
};

const AppointmentDetails = ({ appointment, now }) => {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { dialNumber } = useLinks();
  const { doctorId, doctorName, clinic, patient, reason, reviewStars } = appointment;
  const isUpcoming = isUpcomingAppointment(appointment, now) && doctorId !== null;

  return (
    <>
      {isUpcoming && appointment.emergency && (
        <Button
          tone="error"
          icon="phone"
          label={t('detail.callDoctor')}
          onPress={() => dialNumber(clinic.phone)}
          style={styles.callButton}
        />
      )}
      <StatusCard appointment={appointment} now={now} />
      <Card
        onPress={
          doctorId && (() => navigation.navigate(DOCTOR_ROUTES.DOCTOR_PROFILE, { doctorId }))
        }
      >
        <DoctorIdentity name={doctorName} specialization={appointment.doctorSpecialization} />
      </Card>
      <Card isList>
        <TimeRow appointment={appointment} />
        <ListRow icon="account-outline" title={patient.name} subtitle={reason} />
        {isUpcoming && <FeeRow feePaise={appointment.feePaise} />}
        {reviewStars && (
          <ListRow
            icon="star-outline"
            title={t('detail.yourRating')}
            trailing={<Stars count={reviewStars} />}
          />
        )}
      </Card>
      {isUpcoming && appointment.mode === 'clinic' && <ClinicCard clinic={clinic} />}
      {isUpcoming && <SharedRecordsCard appointment={appointment} />}
      {isUpcoming && <ChangeActions appointment={appointment} now={now} />}
    </>
  );
};

const AppointmentFooter = ({ appointment, now }) => {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { id: appointmentId, doctorId } = appointment;
  const canReview = canReviewAppointment(appointment);

  return (
    <Row wrap align="stretch">
      <Button
        fill
        variant="outlined"
        icon="chat-outline"
        label={t('chat')}
        onPress={() => navigation.navigate(CHAT_ROUTES.CHAT, { doctorId })}
      />
      <JoinVideoButton fill appointment={appointment} now={now} />
      {canReview && (
        <Button
          fill
          icon="star-outline"
          label={t('detail.rate')}
          onPress={() => navigation.navigate(APPOINTMENT_ROUTES.REVIEW_FORM, { appointmentId })}
        />
      )}
      {!canReview && !isUpcomingAppointment(appointment, now) && (
        <Button
          fill
          label={t('detail.bookAgain')}
          onPress={() => navigation.navigate(DOCTOR_ROUTES.DOCTOR_PROFILE, { doctorId })}
        />
      )}
    </Row>
  );
};

/** A patient's appointment, live. Params: appointmentId. */
export const AppointmentPage = ({ route }) => {
  const { t } = useTranslation('appointments');
  const now = useNow(5 * SECOND_MS);
  const appointmentQuery = usePatientAppointment(route.params.appointmentId);
  const appointment = appointmentQuery.currentData;

  return (
    <Page
      title={t('detail.title')}
      footer={appointment?.doctorId && <AppointmentFooter appointment={appointment} now={now} />}
    >
      <QueryView query={appointmentQuery} skeleton={<DetailSkeleton />}>
        {() => <AppointmentDetails appointment={appointment} now={now} />}
      </QueryView>
    </Page>
  );
};

const styles = StyleSheet.create({
  callButton: { minHeight: 56 },
});
