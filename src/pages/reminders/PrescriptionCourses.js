import { addDays } from '@kushal/domain/common/time.js';
import { findRunningReminder } from '@kushal/domain/reminders/findRunningReminder.js';
import { WEEKDAYS } from '@kushal/domain/reminders/limits.js';
import { getLocalDate, getLocalTime } from '@kushal/domain/reminders/localTime.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { startCourse } from '../../actions/reminders.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useToast } from '../../hooks/useToast.js';
import { describeDose, describeTimes } from '../../localization/describeReminder.js';
import { REMINDER_ROUTES } from '../../routes/reminders.js';
import { formatDose } from '../../utilities/formatDose.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { DateField } from '../../widgets/form/DateField.js';
import { Icon } from '../../widgets/Icon.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Page } from '../../widgets/Page.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { MedicinePictogram } from './MedicinePictogram.js';
import { useReminders } from './useReminders.js';

const FORM_BY_DOSE_UNIT = {
  tablet: 'tablet',
  capsule: 'capsule',
  ml: 'syrup',
  drop: 'drops',
  puff: 'inhaler',
  unit: 'injection',
  sachet: 'powder',
  application: 'cream',
};

const buildCourseForm = ({ item, profileId, firstDate, now }, t) => {
  // A medicine whose times have all passed today would otherwise lose a day of its course.
  const hasPassed =
    firstDate === getLocalDate(now) && item.times.every(time => time <= getLocalTime(now));
  const startDate = hasPassed ? addDays(firstDate, 1) : firstDate;
  return {
    profileId,
    label: item.name,
    productId: item.productId,
    form: FORM_BY_DOSE_UNIT[item.doseUnit],
    dose: formatDose(item, t),
    foodTiming: item.foodTiming,
    times: item.times,
    days: WEEKDAYS,
    startDate,
    endDate: addDays(startDate, item.dayCount - 1),
    tabletCount: null,
    tabletsPerDose: 1,
  };
};

/**
 * Sets reminders for the medicines of a doctor's prescription with one confirmation. A medicine
 * that already has a reminder starts unselected, and ids come from the record, so none is doubled.
 */
export const PrescriptionCourses = ({ record }) => {
  const { t } = useTranslation('reminders');
  const { formatDate, formatDay } = useFormatters();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { reminders, now } = useReminders();
  const [firstDate, setFirstDate] = useState(getLocalDate(now));
  const [choices, setChoices] = useState({});
  const { items, doctor, patient } = record.prescription;

  const courses = items.map((item, index) => {
    const id = `${record.id}_${index}`;
    const form = buildCourseForm({ item, profileId: record.profileId, firstDate, now }, t);
    const isRunning = Boolean(findRunningReminder(reminders, form, now));
    return { id, form, dayCount: item.dayCount, isRunning, isSelected: choices[id] ?? !isRunning };
  });
  const selectedCourses = courses.filter(({ isSelected }) => isSelected);

  const saveCourses = () => {
    navigation.popTo(REMINDER_ROUTES.REMINDERS);
    showToast({ message: t('prescription.saved', { count: selectedCourses.length }) });
    return Promise.all(selectedCourses.map(({ id, form }) => dispatch(startCourse({ id, form }))));
  };

  return (
    <Page
      title={t('prescription.title')}
      footer={
        <Button
          icon="alarm"
          label={t('prescription.confirm', { count: selectedCourses.length })}
          isDisabled={selectedCourses.length === 0}
          onPress={saveCourses}
        />
      }
    >
      <SectionHeader
        title={t('prescription.heading', { name: patient.name })}
        subtitle={t('prescription.source', {
          doctorName: doctor.name,
          date: formatDate(record.date),
        })}
      />
      <Card isList>
        {courses.map(({ id, form, dayCount, isRunning, isSelected }) => (
          <ListRow
            key={id}
            role="checkbox"
            aria-checked={isSelected}
            leading={<MedicinePictogram form={form.form} />}
            overline={isRunning && t('duplicate.title')}
            title={form.label}
            subtitle={[
              describeDose(form, t),
              describeTimes(form, t),
              t('prescription.course', {
                count: dayCount,
                day: formatDay(form.startDate, getLocalDate(now)),
              }),
            ].join('\n')}
            trailing={
              <Icon
                name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={28}
                color={isSelected ? 'primary' : 'secondaryText'}
              />
            }
            onPress={() => setChoices({ ...choices, [id]: !isSelected })}
          />
        ))}
      </Card>
      <DateField
        label={t('form.startDate')}
        hint={t('prescription.hint')}
        value={firstDate}
        onChange={setFirstDate}
      />
    </Page>
  );
};
