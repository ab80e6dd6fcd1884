import { listDoctorTransitions } from '@kushal/domain/appointments/appointmentRules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../widgets/Button.js';
import { ReasonSheet } from '../../widgets/ReasonSheet.js';
import { Row } from '../../widgets/Row.js';
import { useSetStatus } from './useSetStatus.js';

/** Decline and Confirm, for a doctor's unanswered request. */
export const RequestActions = ({ appointment, now }) => {
  const { t } = useTranslation('appointments');
  const setStatus = useSetStatus(appointment);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Row wrap align="stretch">
      <Button
        fill
        variant="outlined"
        label={t('doctor.decline')}
        onPress={() => setIsSheetOpen(true)}
      />
      {listDoctorTransitions(appointment, now).includes('confirmed') && (
        <Button fill label={t('actions.confirm')} onPress={() => setStatus('confirmed')} />
      )}
      {isSheetOpen && (
        <ReasonSheet
          isOptional
          title={t('doctor.declineTitle')}
          message={t('doctor.reasonMessage')}
          confirmLabel={t('doctor.confirmDecline')}
          onConfirm={reason => setStatus('declined', reason)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
};
