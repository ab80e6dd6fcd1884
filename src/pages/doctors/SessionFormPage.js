import { getKolkataDate, WEEKDAYS_FROM_MONDAY } from '@kushal/domain/common/time.js';
import { addScheduleEntry, removeScheduleEntry } from '@kushal/domain/doctors/editSchedule.js';
import { SLOT_DURATIONS_MIN } from '@kushal/domain/doctors/schedule.js';
import { PAEDIATRICIAN } from '@kushal/domain/doctors/specializations.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { validateSessionForm } from '../../generated/doctorsValidators.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useLiveDoctor } from '../../hooks/useLiveDoctor.js';
import { useNow } from '../../hooks/useNow.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { selectUserId } from '../../selectors/session.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { ConfirmSheet } from '../../widgets/ConfirmSheet.js';
import { listModeOptions } from '../../widgets/doctors/modes.js';
import { ChoiceField } from '../../widgets/form/ChoiceField.js';
import { DateField } from '../../widgets/form/DateField.js';
import { FieldRow } from '../../widgets/form/FieldRow.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { SwitchRow } from '../../widgets/SwitchRow.js';
import { useScheduleEditor } from './useScheduleEditor.js';

const DEFAULT_SESSION = {
  startTime: '10:00',
  endTime: '13:00',
  durationMin: 15,
  mode: 'clinic',
  emergency: false,
};

const getDefaultValues = (session, isExtra) => {
  const { kind, ...values } = session ?? {
    ...DEFAULT_SESSION,
    ...(isExtra ? { date: null } : { weekdays: [] }),
  };
  return values;
};

/** Adds or edits weekly hours, or hours on one date. Params: isExtra?, session?. */
export const SessionFormPage = ({ navigation, route }) => {
  const { t } = useTranslation('doctors');
  const { formatWeekday } = useFormatters();
  const { session, isExtra } = route.params ?? {};
  const today = getKolkataDate(useNow());
  const { currentData: doctor } = useLiveDoctor(useSelector(selectUserId));
  const { changeSchedule, affectedSheet } = useScheduleEditor();
  const removal = usePrompt();
  const form = useSchemaForm({
    validate: validateSessionForm,
    defaultValues: getDefaultValues(session, isExtra),
    checkData: ({ startTime, endTime, emergency }) => ({
      endTime: endTime < startTime && !emergency && 'session_ends_before_start',
    }),
  });
  const { control } = form;
  const [startTime, endTime] = useWatch({ control, name: ['startTime', 'endTime'] });
  const canOfferEmergency = doctor?.specialization === PAEDIATRICIAN || session?.emergency;

  const removeOriginal = schedule => (session ? removeScheduleEntry(schedule, session) : schedule);
  const saveSession = async values => {
    const entry = isExtra ? { ...values, kind: 'extra' } : values;
    if (await changeSchedule(schedule => addScheduleEntry(removeOriginal(schedule), entry))) {
      navigation.goBack();
    }
  };
  const removeSession = async () => {
    if (!(await removal.requestAnswer(true))) return;
    form.reset();
    if (await changeSchedule(removeOriginal)) navigation.goBack();
  };

  return (
    <FormPage
      form={form}
      title={t(isExtra ? 'slots.extraTitle' : 'slots.weekly')}
      onSubmit={saveSession}
    >
      {isExtra ? (
        <FormField
          component={DateField}
          control={control}
          name="date"
          label={t('session.date')}
          minimumDate={today}
        />
      ) : (
        <FormField
          component={ChoiceField}
          control={control}
          name="weekdays"
          label={t('session.weekdays')}
          options={WEEKDAYS_FROM_MONDAY.map(value => ({ value, label: formatWeekday(value) }))}
          isMultiple
        />
      )}
      <FieldRow>
        <FormField
          fill
          component={DateField}
          mode="time"
          control={control}
          name="startTime"
          label={t('session.startTime')}
        />
        <FormField
          fill
          component={DateField}
          mode="time"
          control={control}
          name="endTime"
          label={t('session.endTime')}
          hint={endTime < startTime && t('session.nextDay')}
        />
      </FieldRow>
      <FormField
        component={ChoiceField}
        control={control}
        name="durationMin"
        label={t('session.duration')}
        options={SLOT_DURATIONS_MIN.map(value => ({
          value,
          label: t('minutes', { count: value }),
        }))}
      />
      <FormField
        component={ChoiceField}
        control={control}
        name="mode"
        label={t('session.mode')}
        options={listModeOptions(t)}
      />
      {canOfferEmergency && (
        <Card isList>
          <FormField
            component={SwitchRow}
            control={control}
            name="emergency"
            title={t('session.emergency')}
            subtitle={t('session.emergencyHint')}
          />
        </Card>
      )}
      {session && (
        <Button
          variant="text"
          tone="error"
          icon="trash-can-outline"
          label={t('session.remove')}
          onPress={removeSession}
        />
      )}
      {removal.question && (
        <ConfirmSheet
          isVisible
          title={t('session.remove')}
          message={t('session.removeMessage')}
          confirmLabel={t('actions.remove')}
          onConfirm={() => removal.submitAnswer(true)}
          onClose={() => removal.submitAnswer(false)}
        />
      )}
      {affectedSheet}
    </FormPage>
  );
};
