import { findDateError } from '@kushal/domain/diagnostics/labRequestRules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useScheduleLabRequestMutation } from '../../database/diagnostics/labRequestsApi.js';
import { validateLabScheduleForm } from '../../generated/diagnosticsValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { DateField } from '../../widgets/form/DateField.js';
import { FormField } from '../../widgets/form/FormField.js';
import { VisitDateField } from './VisitDateField.js';

export const ScheduleSheet = ({ request, onClose }) => {
  const { t } = useTranslation('diagnostics');
  const [scheduleLabRequest] = useScheduleLabRequestMutation();
  // `request` is live, and another operator's change must not pass for the status seen here.
  const [expectedStatus] = useState(request.status);
  const { control, handleSubmit } = useSchemaForm({
    validate: validateLabScheduleForm,
    defaultValues: { date: request.date, time: request.time },
    checkData: ({ date }) => ({ date: findDateError(date, Date.now()) }),
  });

  const submitSchedule = async fields => {
    await scheduleLabRequest({ ...fields, requestId: request.id, expectedStatus }).unwrap();
    onClose();
  };

  return (
    <BottomSheet
      isVisible
      title={t('queue.scheduleTitle')}
      onClose={onClose}
      footer={<Button label={t('queue.scheduleConfirm')} onPress={handleSubmit(submitSchedule)} />}
    >
      <FormField component={VisitDateField} control={control} name="date" label={t('visit.date')} />
      <FormField
        component={DateField}
        control={control}
        name="time"
        mode="time"
        label={t('queue.time')}
      />
    </BottomSheet>
  );
};
