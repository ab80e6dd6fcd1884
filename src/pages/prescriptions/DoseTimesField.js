import { TIME_FORMAT } from '@kushal/domain/common/time.js';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters.js';
import { useServices } from '../../hooks/useServices.js';
import { Chip } from '../../widgets/Chip.js';
import { Field } from '../../widgets/form/Field.js';
import { Row } from '../../widgets/Row.js';

const COMMON_TIMES = ['08:00', '14:00', '20:00', '22:00'];

const mergeTimes = (times, otherTimes) => [...new Set([...times, ...otherTimes])].sort();

/** Chooses the times of day of a dose. `value` is a sorted array of HH:mm. */
export const DoseTimesField = ({ value, onChange, error }) => {
  const { t } = useTranslation('prescriptions');
  const { DatePicker } = useServices();
  const { formatClockTime } = useFormatters();
  const [pickerDate, setPickerDate] = useState(null);

  const toggleTime = time =>
    onChange(
      value.includes(time) ? value.filter(other => other !== time) : mergeTimes(value, [time])
    );

  const addPickedTime = date => {
    setPickerDate(null);
    onChange(mergeTimes(value, [moment(date).format(TIME_FORMAT)]));
  };

  return (
    <Field label={t('item.times')} error={error}>
      <Row wrap>
        {mergeTimes(COMMON_TIMES, value).map(time => (
          <Chip
            key={time}
            label={formatClockTime(time)}
            isSelected={value.includes(time)}
            onPress={() => toggleTime(time)}
          />
        ))}
        <Chip
          icon="plus"
          label={t('item.otherTime')}
          onPress={() => setPickerDate(moment().startOf('hour').toDate())}
        />
      </Row>
      {pickerDate && (
        <DatePicker
          mode="time"
          value={pickerDate}
          confirmLabel={t('actions.done')}
          cancelLabel={t('actions.cancel')}
          onConfirm={addPickedTime}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </Field>
  );
};
