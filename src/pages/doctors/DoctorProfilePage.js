import { copyClinic } from '@kushal/domain/appointments/buildAppointment.js';
import { formatPaise } from '@kushal/domain/common/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useDistanceText } from '../../hooks/useDistanceText.js';
import { useLiveDoctor } from '../../hooks/useLiveDoctor.js';
import { useQueryStatus } from '../../hooks/useQueryStatus.js';
import { useSlotSelection } from '../../hooks/useSlotSelection.js';
import { navigateToTab } from '../../routes/app.js';
import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';
import { CHAT_ROUTES } from '../../routes/chat.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { selectUserId } from '../../selectors/session.js';
import { COLORS, SPACING } from '../../styles/tokens.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { Button } from '../../widgets/Button.js';
import { Column } from '../../widgets/Column.js';
import { DetailSkeleton } from '../../widgets/DetailSkeleton.js';
import { ClinicCard } from '../../widgets/doctors/ClinicCard.js';
import { DoctorIdentity } from '../../widgets/doctors/DoctorIdentity.js';
import { FigureRow } from '../../widgets/doctors/FigureRow.js';
import { SlotButton } from '../../widgets/doctors/SlotButton.js';
import { SlotPicker } from '../../widgets/doctors/SlotPicker.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { Row } from '../../widgets/Row.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { Tag } from '../../widgets/Tag.js';
import { ReviewList } from './ReviewList.js';

const DoctorSummary = ({ doctor }) => {
  const { t } = useTranslation('doctors');
  const distanceText = useDistanceText(doctor);
  const { ratingAvg, ratingCount, clinicLocality } = doctor;
  const figures = [
    ratingCount > 0
      ? {
          icon: 'star',
          value: ratingAvg.toFixed(1),
          label: t('reviewCount', { count: ratingCount }),
        }
      : { value: t('profile.new'), label: t('noReviews') },
    { value: formatPaise(doctor.feePaise), label: t('profile.fee') },
    { value: distanceText ?? doctor.clinicPinCode, label: clinicLocality },
  ];

  return (
    <Column gap="md" style={styles.summary}>
      <DoctorIdentity
        isLarge
        name={doctor.name}
        specialization={doctor.specialization}
        detail={doctor.qualifications}
      >
        <Tag
          tone="success"
          icon="check-decagram"
          label={joinDetails(t('verified'), `${doctor.council} ${doctor.regNumber}`)}
        />
      </DoctorIdentity>
      <FigureRow figures={figures} style={styles.figures} />
    </Column>
  );
};

/** Params: doctorId. */
export const DoctorProfilePage = ({ navigation, route }) => {
  const { t } = useTranslation('doctors');
  const { doctorId } = route.params;
  const isOwnProfile = useSelector(selectUserId) === doctorId;
  const doctorQuery = useLiveDoctor(doctorId);
  const { status, error } = useQueryStatus(doctorQuery);
  const doctor = status === 'ready' ? doctorQuery.currentData : null;
  const selection = useSlotSelection(doctor);

  const isUnlisted = doctor
    ? doctor.verification !== 'verified'
    : ['permission_denied', 'not_found'].includes(error?.reason);
  if (isUnlisted) {
    return (
      <Page>
        <EmptyState
          pictogram="stethoscope"
          title={t('profile.unlistedTitle')}
          message={t('profile.unlistedMessage')}
          actionLabel={t('appointments:findDoctor')}
          onAction={() => navigateToTab(navigation, DOCTOR_ROUTES.DOCTORS)}
        />
      </Page>
    );
  }

  const openBooking = ({ start, mode }) =>
    navigation.navigate(APPOINTMENT_ROUTES.BOOKING, { doctorId, start, mode });

  const footer = doctor && !isOwnProfile && (
    <Row align="stretch">
      <Button
        variant="outlined"
        icon="chat-outline"
        label={t('appointments:chat')}
        onPress={() => navigation.navigate(CHAT_ROUTES.CHAT, { doctorId })}
      />
      <SlotButton fill slot={selection.selectedSlot} onPress={openBooking} />
    </Row>
  );

  return (
    <Page title={t('profile.title')} footer={footer}>
      <QueryView query={doctorQuery} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            <DoctorSummary doctor={doctor} />
            <SlotPicker selection={selection} />
            <SectionHeader title={t('profile.clinic')} />
            <ClinicCard clinic={copyClinic(doctor)} />
            <ReviewList doctorId={doctorId} reviewCount={doctor.ratingCount} />
          </>
        )}
      </QueryView>
    </Page>
  );
};

const styles = StyleSheet.create({
  summary: {
    margin: -SPACING.lg,
    marginBottom: 0,
    padding: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.divider,
    backgroundColor: COLORS.surface,
  },
  figures: { borderWidth: 0, backgroundColor: COLORS.background },
});
