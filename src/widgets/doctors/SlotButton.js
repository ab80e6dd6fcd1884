import { getKolkataDate, getWeekday } from '@kushal/domain/common/time.js';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters.js';
import { useNow } from '../../hooks/useNow.js';
import { Button } from '../Button.js';

/** The action on a picked `slot`. The string `labelKey` gets the slot's day and time as `time`. */
export const SlotButton = ({ slot, labelKey = 'doctors:picker.book', onPress, ...props }) => {
  const { t } = useTranslation('doctors');
  const { formatWeekday, formatTime } = useFormatters();
  const today = getKolkataDate(useNow());
  if (!slot) return <Button label={t('picker.choose')} isDisabled {...props} />;

  const day = slot.date === today ? t('calendar.today') : formatWeekday(getWeekday(slot.date));
  const label = t(labelKey, { time: `${day}, ${formatTime(slot.start)}` });
  return <Button label={label} onPress={() => onPress(slot)} {...props} />;
};
