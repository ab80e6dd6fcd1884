import { toKolkataMoment } from '@kushal/domain/common/time.js';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Column } from '../Column.js';
import { Icon } from '../Icon.js';
import { Notice } from '../Notice.js';
import { Row } from '../Row.js';
import { SegmentedControl } from '../SegmentedControl.js';
import { DayStrip } from './DayStrip.js';
import { listModeOptions } from './modes.js';
import { SlotGrid } from './SlotGrid.js';

const DAY_PARTS = [
  { name: 'morning', icon: 'weather-sunset-up', startHour: 0, endHour: 12 },
  { name: 'afternoon', icon: 'white-balance-sunny', startHour: 12, endHour: 17 },
  { name: 'evening', icon: 'weather-sunset', startHour: 17, endHour: 24 },
];

const groupByDayPart = slots =>
  DAY_PARTS.map(part => ({
    ...part,
    slots: slots.filter(({ start }) => {
      const hour = toKolkataMoment(start).hour();
      return hour >= part.startHour && hour < part.endHour;
    }),
  })).filter(part => part.slots.length > 0);

/** Chooses a mode, a day and a time. `selection` comes from `useSlotSelection`. */
export const SlotPicker = ({ selection }) => {
  const { t } = useTranslation('doctors');
  const { formatDay, formatTime } = useFormatters();
  const { today, mode, date, slots, selectedSlot, selectMode, selectDate, selectSlot } = selection;
  const listDaySlots = slotDate => slots.filter(slot => slot.date === slotDate);
  const dayParts = groupByDayPart(listDaySlots(date));
  const otherDate = (slots.find(slot => slot.date > date) ?? slots[0])?.date;

  return (
    <Column gap="md">
      <SegmentedControl options={listModeOptions(t)} value={mode} onChange={selectMode} />
      <DayStrip
        today={today}
        selectedDate={date}
        getSlotCount={slotDate => listDaySlots(slotDate).length}
        onSelect={selectDate}
      />
      {dayParts.map(part => (
        <Column key={part.name} gap="sm">
          <Row>
            <Icon name={part.icon} size={20} color="secondaryText" />
            <AppText variant="strong">{t(`picker.${part.name}`)}</AppText>
          </Row>
          <SlotGrid
            slots={part.slots}
            selectedSlot={selectedSlot}
            formatLabel={formatTime}
            onSelect={selectSlot}
          />
        </Column>
      ))}
      {dayParts.length === 0 && (
        <Notice
          icon="calendar-remove-outline"
          message={t(otherDate ? 'picker.emptyDay' : `picker.emptyWeek.${mode}`)}
        >
          {otherDate && (
            <Button
              variant="outlined"
              label={t('picker.showDay', { day: formatDay(otherDate, today) })}
              onPress={() => selectDate(otherDate)}
            />
          )}
        </Notice>
      )}
    </Column>
  );
};
