import { DATE_FORMAT, TIME_FORMAT } from '@kushal/domain/common/time.js';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters.js';
import { useServices } from '../../hooks/useServices.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Icon } from '../Icon.js';
import { inputStyles } from '../InputBox.js';
import { Touchable } from '../Touchable.js';
import { Field } from './Field.js';

const MODES = {
  date: { format: DATE_FORMAT, icon: 'calendar-outline', placeholderKey: 'chooseDate' },
  time: { format: TIME_FORMAT, icon: 'clock-outline', placeholderKey: 'chooseTime' },
};

/**
 * Opens the platform's picker. `value` is YYYY-MM-DD, or HH:mm when `mode` is time, or null.
 * `minimumDate` and `maximumDate` are YYYY-MM-DD.
 */
export const DateField = ({
  mode = 'date',
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}) => {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate, formatClockTime } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const { format, icon, placeholderKey } = MODES[mode];
  const formatValue = mode === 'date' ? formatDate : formatClockTime;
  const valueText = value ? formatValue(value) : t(placeholderKey);
  const toDate = text => (text ? moment(text, format).toDate() : undefined);

  const confirmDate = date => {
    setIsPickerOpen(false);
    onChange(moment(date).format(format));
  };

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={valueText}
        onPress={() => setIsPickerOpen(true)}
        style={[inputStyles.box, fieldProps.error && inputStyles.error]}
      >
        <Icon name={icon} color="secondaryText" />
        <AppText color={value ? 'text' : 'secondaryText'}>{valueText}</AppText>
      </Touchable>
      {fieldProps.isOptional && Boolean(value) && (
        <Button
          variant="text"
          isCompact
          label={t('actions.clear')}
          onPress={() => onChange(null)}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          mode={mode}
          value={toDate(value ?? minimumDate) ?? new Date()}
          minimumDate={toDate(minimumDate)}
          maximumDate={toDate(maximumDate)}
          confirmLabel={t('actions.done')}
          cancelLabel={t('actions.cancel')}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
};
