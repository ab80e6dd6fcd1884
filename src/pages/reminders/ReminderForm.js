import { WEEKDAYS } from '@kushal/domain/reminders/limits.js';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { saveReminder } from '../../actions/reminders.js';
import { validateReminderForm } from '../../generated/remindersValidators.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToast } from '../../hooks/useToast.js';
import { REMINDER_ROUTES } from '../../routes/reminders.js';
import { ChoiceField } from '../../widgets/form/ChoiceField.js';
import { DateField } from '../../widgets/form/DateField.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { ProfileField } from '../../widgets/form/ProfileField.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { DuplicateNotice } from './DuplicateNotice.js';
import { MedicineFields } from './MedicineFields.js';
import { checkReminderData, toReminderData } from './reminderFormValues.js';
import { TimeListField } from './TimeListField.js';

/** Creates a reminder, or edits the one with `reminderId`. */
export const ReminderForm = ({ reminderId, defaultValues }) => {
  const { t } = useTranslation('reminders');
  const { formatWeekday } = useFormatters();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const form = useSchemaForm({
    validate: validateReminderForm,
    defaultValues,
    toData: toReminderData,
    checkData: checkReminderData,
  });
  const { control } = form;
  const hasTabletCount = useWatch({
    control,
    name: 'tabletCount',
    compute: text => text.trim() !== '',
  });

  const submitReminder = async data => {
    await dispatch(saveReminder({ id: reminderId, form: data }));
    showToast({ message: t('form.saved') });
    if (reminderId) navigation.goBack();
    else navigation.popTo(REMINDER_ROUTES.REMINDERS);
  };

  return (
    <FormPage
      title={t(reminderId ? 'form.editTitle' : 'form.newTitle')}
      offlineMessage={t('offline')}
      form={form}
      submitLabel={t('form.save')}
      onSubmit={submitReminder}
    >
      <FormField
        component={ProfileField}
        control={control}
        name="profileId"
        label={t('form.profile')}
      />
      <DuplicateNotice control={control} reminderId={reminderId} />
      <MedicineFields form={form} />

      <FormField component={TimeListField} control={control} name="times" label={t('form.times')} />
      <FormField
        component={ChoiceField}
        isMultiple
        control={control}
        name="days"
        label={t('form.days')}
        options={WEEKDAYS.map(value => ({ value, label: formatWeekday(value) }))}
      />
      <FormField
        component={DateField}
        control={control}
        name="startDate"
        label={t('form.startDate')}
      />
      <FormField
        component={DateField}
        isOptional
        control={control}
        name="endDate"
        label={t('form.endDate')}
        hint={t('form.endDateHint')}
      />

      <SectionHeader title={t('form.refillTitle')} subtitle={t('form.refillHint')} />
      <FormTextField
        isOptional
        control={control}
        name="tabletCount"
        label={t('form.tabletCount')}
        inputMode="decimal"
        maxLength={6}
      />
      {hasTabletCount && (
        <FormTextField
          control={control}
          name="tabletsPerDose"
          label={t('form.tabletsPerDose')}
          inputMode="decimal"
          maxLength={4}
        />
      )}
    </FormPage>
  );
};
