import { DATE_FORMAT, TIME_FORMAT } from '@kushal/domain/common/time.js';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { IconButton } from '../IconButton.js';
import { inputStyles } from '../InputBox.js';
import { Touchable } from '../Touchable.js';
import { Field } from './Field.js';

const MODES = {
  date: { format: DATE_FORMAT, icon: 'calendar-outline', placeholderKey: 'chooseDate' },
  time: { format: TIME_FORMAT, icon: 'clock-outline', placeholderKey: 'chooseTime' },
};

/**
 * Opens the platform's picker. `value` is YYYY-MM-DD, or HH:mm when `mode` is time, or null.
 * `minimumDate` and `maximumDate` are YYYY-MM-DD. `startsWithYear` suits a date of birth.
 */
export const DateField = ({
  mode = 'date',
  value,
  onChange,
  minimumDate,
  maximumDate,
  startsWithYear,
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
      <View style={[inputStyles.box, styles.box, fieldProps.error && inputStyles.error]}>
        <Touchable
          aria-label={fieldProps.label}
          aria-valuetext={valueText}
          onPress={() => setIsPickerOpen(true)}
          style={styles.value}
        >
          <Icon name={icon} color="secondaryText" />
          <AppText color={value ? 'text' : 'secondaryText'}>{valueText}</AppText>
        </Touchable>
        {fieldProps.isOptional && Boolean(value) && (
          <IconButton
            icon="close"
            color="secondaryText"
            label={t('actions.clear')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {isPickerOpen && (
        <DatePicker
          mode={mode}
          value={toDate(value ?? minimumDate) ?? new Date()}
          minimumDate={toDate(minimumDate)}
          maximumDate={toDate(maximumDate)}
          startOnYearSelection={startsWithYear}
          confirmLabel={t('actions.done')}
          cancelLabel={t('actions.cancel')}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 0 },
  value: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
});
