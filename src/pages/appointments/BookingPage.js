import { buildSelfProfileId } from '@kushal/domain/account/profiles.js';
import { bookingFormSchema } from '@kushal/domain/appointments/schemas.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { bookAppointment } from '../../actions/appointments.js';
import { validateBookingForm } from '../../generated/appointmentsValidators.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useLiveDoctor } from '../../hooks/useLiveDoctor.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';
import { selectUserId } from '../../selectors/session.js';
import { SPACING } from '../../styles/tokens.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { DoctorIdentity } from '../../widgets/doctors/DoctorIdentity.js';
import { MODE_ICONS } from '../../widgets/doctors/modes.js';
import { ErrorNotice } from '../../widgets/ErrorNotice.js';
import { Field } from '../../widgets/form/Field.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { ListRow } from '../../widgets/ListRow.js';
import { ProfileChips } from '../../widgets/ProfileChips.js';
import { QueryView } from '../../widgets/QueryView.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { StepIndicator } from '../../widgets/StepIndicator.js';
import { FeeRow } from './FeeRow.js';
import { SlotPickerSheet } from './SlotPickerSheet.js';
import { SLOT_ERROR_REASONS, SlotTakenSheet } from './SlotTakenSheet.js';

const STEP_NAMES = ['time', 'details', 'done'];

const BookingSummary = ({ doctor, slot, onChangeSlot }) => {
  const { t } = useTranslation('appointments');
  const { formatDateTime } = useFormatters();

  return (
    <Card isList>
      <View style={styles.identity}>
        <DoctorIdentity name={doctor.name} specialization={doctor.specialization} />
      </View>
      <ListRow
        icon={MODE_ICONS[slot.mode]}
        title={formatDateTime(slot.start)}
        subtitle={joinDetails(
          t(`doctors:modes.${slot.mode}`),
          slot.mode === 'clinic' && doctor.clinicLocality
        )}
        trailing={
          <Button variant="text" isCompact label={t('booking.change')} onPress={onChangeSlot} />
        }
      />
      <FeeRow feePaise={doctor.feePaise} />
    </Card>
  );
};

/** Params: doctorId, start and mode of the chosen slot. */
export const BookingPage = ({ navigation, route }) => {
  const { t } = useTranslation('appointments');
  const dispatch = useDispatch();
  const { doctorId, start, mode } = route.params;
  const userId = useSelector(selectUserId);
  const doctorQuery = useLiveDoctor(doctorId);
  const [slot, setSlot] = useState({ start, mode });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const conflict = usePrompt();
  const form = useSchemaForm({
    validate: validateBookingForm,
    defaultValues: { profileId: buildSelfProfileId(userId), reason: '' },
    toData: values => ({ ...values, reason: values.reason.trim() }),
  });
  const profileId = useWatch({ control: form.control, name: 'profileId' });

  const submitBooking = async (details, chosenSlot) => {
    try {
      const booking = { ...details, doctorId, start: chosenSlot.start, mode: chosenSlot.mode };
      const appointmentId = await dispatch(bookAppointment(booking));
      navigation.replace(APPOINTMENT_ROUTES.APPOINTMENT, { appointmentId });
    } catch (error) {
      if (!SLOT_ERROR_REASONS.includes(error.reason) || !doctorQuery.currentData) throw error;
      const otherSlot = await conflict.requestAnswer({
        lostSlot: chosenSlot,
        reason: error.reason,
      });
      if (!otherSlot) return;
      setSlot(otherSlot);
      await submitBooking(details, otherSlot);
    }
  };
  const changeSlot = otherSlot => {
    setSlot(otherSlot);
    setIsPickerOpen(false);
  };

  return (
    <FormPage
      form={form}
      title={t('booking.title')}
      toolbar={
        <StepIndicator
          labels={STEP_NAMES.map(name => t(`booking.steps.${name}`))}
          currentIndex={1}
        />
      }
      submitLabel={t('booking.confirm')}
      onSubmit={details => submitBooking(details, slot)}
    >
      <QueryView
        query={doctorQuery}
        errorView={ErrorNotice}
        skeleton={<Skeleton count={1} leading="circle" hasFooter />}
      >
        {doctor => (
          <BookingSummary doctor={doctor} slot={slot} onChangeSlot={() => setIsPickerOpen(true)} />
        )}
      </QueryView>
      <Field label={t('booking.profile')}>
        <ProfileChips selectedId={profileId} onSelect={id => form.setValue('profileId', id)} />
      </Field>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('booking.reason')}
        placeholder={t('booking.reasonPlaceholder')}
        isOptional
        multiline
        maxLength={bookingFormSchema.properties.reason.maxLength}
      />
      <AppText variant="caption" color="secondaryText">
        {t('booking.policy')}
      </AppText>
      {isPickerOpen && (
        <SlotPickerSheet
          doctor={doctorQuery.currentData}
          mode={slot.mode}
          labelKey="appointments:booking.useTime"
          onSelect={changeSlot}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {conflict.question && (
        <SlotTakenSheet
          {...conflict.question}
          doctor={doctorQuery.currentData}
          onSelect={conflict.submitAnswer}
          onClose={() => conflict.submitAnswer(null)}
        />
      )}
    </FormPage>
  );
};

const styles = StyleSheet.create({
  identity: { paddingVertical: SPACING.md },
});
