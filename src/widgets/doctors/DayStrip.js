import { getWeekday } from '@kushal/domain/common/time.js';
import { BOOKING_DAY_COUNT } from '@kushal/domain/doctors/freeSlots.js';
import { listDates } from '@kushal/domain/doctors/generateSlots.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { COLORS, RADII, SPACING } from '../../styles/tokens.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { AppText } from '../AppText.js';
import { ChipRow } from '../ChipRow.js';
import { Touchable } from '../Touchable.js';

/** The seven days from `today`. `getSlotCount(date)`, when given, adds the count of free slots. */
export const DayStrip = ({ today, selectedDate, getSlotCount, onSelect }) => {
  const { t } = useTranslation('doctors');
  const { formatDay, formatWeekday } = useFormatters();

  return (
    <ChipRow>
      {listDates(today, BOOKING_DAY_COUNT).map(date => {
        const isSelected = date === selectedDate;
        const count = getSlotCount?.(date);
        const countText = getSlotCount && t(count ? 'picker.slotCount' : 'picker.none', { count });
        return (
          <Touchable
            key={date}
            aria-label={joinDetails(formatDay(date, today), countText)}
            aria-selected={isSelected}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <AppText variant="caption" color={isSelected ? 'primary' : 'secondaryText'}>
              {date === today ? t('calendar.today') : formatWeekday(getWeekday(date))}
            </AppText>
            <AppText variant="emphasis">{Number(date.slice(-2))}</AppText>
            {countText && (
              <AppText variant="label" color={count ? 'success' : 'secondaryText'}>
                {countText}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </ChipRow>
  );
};

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    minWidth: 64,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.divider,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.primary, backgroundColor: COLORS.primaryTint },
});
