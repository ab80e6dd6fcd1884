import { MAX_TIME_COUNT } from '@kushal/domain/reminders/limits.js';
import { useTranslation } from 'react-i18next';

import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { DateField } from '../../widgets/form/DateField.js';
import { Field } from '../../widgets/form/Field.js';
import { IconButton } from '../../widgets/IconButton.js';
import { Row } from '../../widgets/Row.js';

/** "Add a time" takes the first of these that is not in use. */
const SUGGESTED_TIMES = ['08:00', '20:00', '14:00', '22:00', '06:00', '17:00', '11:00', '00:00'];

/** Edits a list of HH:mm times. */
export const TimeListField = ({ value: times, onChange, ...fieldProps }) => {
  const { t } = useTranslation('reminders');
  const rows = times.map((time, index) => ({
    time,
    index,
    label: t('form.doseNumber', { number: index + 1 }),
  }));

  const addTime = () =>
    onChange([...times, SUGGESTED_TIMES.find(time => !times.includes(time))].sort());
  const replaceTime = (index, newTime) =>
    onChange(times.map((time, otherIndex) => (otherIndex === index ? newTime : time)));
  const removeTime = index => onChange(times.filter((time, otherIndex) => otherIndex !== index));

  return (
    <Field {...fieldProps}>
      <Card>
        {rows.map(({ time, index, label }) => (
          <Row key={label} align="flex-end">
            <DateField
              fill
              mode="time"
              label={label}
              value={time}
              onChange={newTime => replaceTime(index, newTime)}
            />
            <IconButton
              icon="close"
              color="secondaryText"
              label={t('form.removeTime', { number: index + 1 })}
              onPress={() => removeTime(index)}
            />
          </Row>
        ))}
        {times.length < MAX_TIME_COUNT && (
          <Button variant="outlined" icon="plus" label={t('form.addTime')} onPress={addTime} />
        )}
      </Card>
    </Field>
  );
};
