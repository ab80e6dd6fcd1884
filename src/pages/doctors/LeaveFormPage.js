import { addDays, getKolkataDate } from '@kushal/domain/common/time.js';
import { addScheduleEntry } from '@kushal/domain/doctors/editSchedule.js';
import { findScheduleError } from '@kushal/domain/doctors/schedule.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { validateLeaveForm } from '../../generated/doctorsValidators.js';
import { useNow } from '../../hooks/useNow.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { Card } from '../../widgets/Card.js';
import { DateField } from '../../widgets/form/DateField.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { SwitchRow } from '../../widgets/SwitchRow.js';
import { useScheduleEditor } from './useScheduleEditor.js';

const toLeave = ({ date, endDate, isWholeDays, startTime, endTime }) => ({
  kind: 'leave',
  date,
  endDate: endDate ?? date,
  startTime: isWholeDays ? null : startTime,
  endTime: isWholeDays ? null : endTime,
});

export const LeaveFormPage = ({ navigation }) => {
  const { t } = useTranslation('doctors');
  const today = getKolkataDate(useNow());
  const { changeSchedule, affectedSheet } = useScheduleEditor();
  const form = useSchemaForm({
    validate: validateLeaveForm,
    defaultValues: {
      date: addDays(today, 1),
      endDate: null,
      isWholeDays: true,
      startTime: '09:00',
      endTime: '14:00',
    },
    toData: toLeave,
    checkData: leave => ({ endDate: findScheduleError({ template: [], exceptions: [leave] }) }),
  });
  const { control } = form;
  const [date, isWholeDays] = useWatch({ control, name: ['date', 'isWholeDays'] });

  const saveLeave = async leave => {
    if (await changeSchedule(schedule => addScheduleEntry(schedule, leave))) navigation.goBack();
  };

  return (
    <FormPage form={form} title={t('slots.addLeave')} onSubmit={saveLeave}>
      <FormField
        component={DateField}
        control={control}
        name="date"
        label={t('leave.date')}
        minimumDate={today}
      />
      <FormField
        component={DateField}
        control={control}
        name="endDate"
        label={t('leave.endDate')}
        minimumDate={date}
        isOptional
      />
      <Card isList>
        <FormField
          component={SwitchRow}
          control={control}
          name="isWholeDays"
          title={t('leave.wholeDays')}
        />
      </Card>
      {!isWholeDays &&
        ['startTime', 'endTime'].map(name => (
          <FormField
            key={name}
            component={DateField}
            mode="time"
            control={control}
            name={name}
            label={t(`leave.${name}`)}
          />
        ))}
      {affectedSheet}
    </FormPage>
  );
};
