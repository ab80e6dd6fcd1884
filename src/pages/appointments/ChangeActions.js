import {
  canCancelAppointment,
  CANCELLATION_CUTOFF_MS,
} from '@kushal/domain/appointments/appointmentRules.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelAppointmentMutation } from '../../database/appointments/appointmentsApi.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useLinks } from '../../hooks/useLinks.js';
import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';
import { formatPhoneNumber } from '../../utilities/formatPhoneNumber.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { ConfirmSheet } from '../../widgets/ConfirmSheet.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Notice } from '../../widgets/Notice.js';

/** Reschedule and Cancel, or the clinic's phone number within two hours of the start. */
export const ChangeActions = ({ appointment, now }) => {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { dialNumber } = useLinks();
  const [cancelAppointment] = useCancelAppointmentMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id: appointmentId, start, clinic, emergency } = appointment;

  if (!canCancelAppointment(appointment, now)) {
    return (
      <Notice message={t('detail.tooLateToChange')}>
        <Button
          variant="outlined"
          icon="phone-outline"
          label={t('detail.callNumber', { phoneNumber: formatPhoneNumber(clinic.phone) })}
          onPress={() => dialNumber(clinic.phone)}
        />
      </Notice>
    );
  }

  return (
    <>
      <Card isList>
        {!emergency && (
          <ListRow
            icon="calendar-edit"
            title={t('detail.reschedule')}
            onPress={() => navigation.navigate(APPOINTMENT_ROUTES.RESCHEDULE, { appointmentId })}
          />
        )}
        <ListRow
          icon="calendar-remove-outline"
          color="error"
          title={t('detail.cancel')}
          subtitle={t('detail.cancelUntil', {
            time: formatDateTime(start - CANCELLATION_CUTOFF_MS),
          })}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      <ConfirmSheet
        isVisible={isSheetOpen}
        title={t('detail.cancelTitle')}
        message={t('detail.cancelMessage', { time: formatDateTime(start) })}
        confirmLabel={t('detail.confirmCancel')}
        cancelLabel={t('detail.keep')}
        onConfirm={() => cancelAppointment({ appointmentId }).unwrap()}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};
