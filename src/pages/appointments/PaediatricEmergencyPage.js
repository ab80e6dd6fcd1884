import { isChildProfile } from '@kushal/domain/appointments/appointmentRules.js';
import { calculateDistanceKm } from '@kushal/domain/common/distance.js';
import { SECOND_MS } from '@kushal/domain/common/time.js';
import { listEmergencySlots } from '@kushal/domain/doctors/freeSlots.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { bookAppointment } from '../../actions/appointments.js';
import { useWatchOnCallDoctorsQuery } from '../../database/doctors/doctorsApi.js';
import { useNow } from '../../hooks/useNow.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useQueryStatus } from '../../hooks/useQueryStatus.js';
import { ACCOUNT_ROUTES } from '../../routes/account.js';
import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';
import { selectProfiles } from '../../selectors/account.js';
import { selectPosition } from '../../selectors/facilities.js';
import { selectUserId } from '../../selectors/session.js';
import { Chip } from '../../widgets/Chip.js';
import { ChipRow } from '../../widgets/ChipRow.js';
import { ErrorNotice } from '../../widgets/ErrorNotice.js';
import { LastUpdated } from '../../widgets/LastUpdated.js';
import { Notice } from '../../widgets/Notice.js';
import { Page } from '../../widgets/Page.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { EmergencyCallButtons } from '../facilities/EmergencyCallButtons.js';
import { NearestHospitals } from '../facilities/NearestHospitals.js';
import { AppointmentCard } from './AppointmentCard.js';
import { ChildProfileSheet } from './ChildProfileSheet.js';
import { OnCallDoctorCard } from './OnCallDoctorCard.js';
import { useUpcomingAppointments } from './useUpcomingAppointments.js';

/** Returns `[{ doctor, slot }]` with each doctor's first slot, nearest or else earliest first. */
const listEmergencyOffers = (doctors, position, now) => {
  const getSortKey = ({ doctor, slot }) =>
    position ? calculateDistanceKm(position, doctor) : slot.start;
  return doctors
    .map(doctor => ({ doctor, slot: listEmergencySlots(doctor, now)[0] }))
    .filter(({ slot }) => slot)
    .sort((first, second) => getSortKey(first) - getSortKey(second));
};

export const PaediatricEmergencyPage = ({ navigation }) => {
  const { t } = useTranslation('appointments');
  const dispatch = useDispatch();
  const now = useNow(5 * SECOND_MS);
  const userId = useSelector(selectUserId);
  const position = useSelector(selectPosition);
  const childProfiles = useSelector(selectProfiles).filter(profile => isChildProfile(profile, now));
  const [chosenProfileId, setChosenProfileId] = useState(null);
  const childPrompt = usePrompt();
  const doctorsQuery = useWatchOnCallDoctorsQuery();
  const { currentData: upcomingAppointments = [] } = useUpcomingAppointments();
  const { status, error, staleSince } = useQueryStatus(doctorsQuery);
  const offers = listEmergencyOffers(doctorsQuery.currentData ?? [], position, now);
  const profileId = chosenProfileId ?? childProfiles[0]?.id;

  const addChild = async submitLabelKey => {
    const newProfileId = await childPrompt.requestAnswer({ submitLabelKey });
    if (newProfileId) setChosenProfileId(newProfileId);
    return newProfileId;
  };

  const bookOffer = async ({ doctor, slot: { start, mode } }) => {
    if (!userId) {
      navigation.navigate(ACCOUNT_ROUTES.SIGN_IN);
      return;
    }
    const childId = profileId ?? (await addChild('emergency.saveAndBook'));
    if (!childId) return;
    const booking = { doctorId: doctor.id, start, mode, profileId: childId, reason: '' };
    const appointmentId = await dispatch(bookAppointment(booking));
    navigation.navigate(APPOINTMENT_ROUTES.APPOINTMENT, { appointmentId });
  };

  return (
    <Page
      title={t('emergency.title')}
      offlineMessage={t('facilities:emergency.offline')}
      toolbar={<EmergencyCallButtons />}
    >
      <Notice tone="error" message={t('emergency.dangerSigns')} />
      {upcomingAppointments
        .filter(({ emergency }) => emergency)
        .map(appointment => (
          <AppointmentCard key={appointment.id} appointment={appointment} />
        ))}
      <SectionHeader
        title={t('emergency.doctorsTitle')}
        subtitle={t('emergency.doctorsSubtitle')}
      />
      {userId && offers.length > 0 && (
        <ChipRow>
          {childProfiles.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === profileId}
              onPress={() => setChosenProfileId(id)}
            />
          ))}
          <Chip
            icon="plus"
            label={t('emergency.addChild')}
            onPress={() => addChild('actions.save')}
          />
        </ChipRow>
      )}
      {status === 'loading' && <Skeleton count={1} leading="circle" hasFooter />}
      {/* A full-page error would push the hospitals off the screen. */}
      <ErrorNotice error={error} onRetry={doctorsQuery.refetch} />
      {status === 'ready' && offers.length === 0 && (
        <Notice
          tone="warning"
          title={t('emergency.emptyTitle')}
          message={t('emergency.emptyMessage')}
        />
      )}
      {offers.map(offer => (
        <OnCallDoctorCard key={offer.doctor.id} {...offer} onBook={() => bookOffer(offer)} />
      ))}
      {staleSince && <LastUpdated instant={staleSince} />}
      <NearestHospitals />
      {childPrompt.question && (
        <ChildProfileSheet
          {...childPrompt.question}
          onSaved={childPrompt.submitAnswer}
          onClose={() => childPrompt.submitAnswer(null)}
        />
      )}
    </Page>
  );
};
