import { getKolkataDate } from '@kushal/domain/common/time.js';
import { listBookableSlots, listNearestSlots } from '@kushal/domain/doctors/freeSlots.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { useNow } from '../../hooks/useNow.js';
import { COLORS, RADII } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { Column } from '../../widgets/Column.js';
import { SlotButton } from '../../widgets/doctors/SlotButton.js';
import { SlotGrid } from '../../widgets/doctors/SlotGrid.js';
import { Icon } from '../../widgets/Icon.js';
import { usePickerSheetProps } from './usePickerSheetProps.js';

const ALTERNATIVE_COUNT = 3;

/** These refusals mean that the patient can book the same doctor at another time. */
export const SLOT_ERROR_REASONS = ['slot_taken', 'slot_expired'];

/** Explains why `lostSlot` could not be booked, and offers the nearest free slots. */
export const SlotTakenSheet = ({ doctor, lostSlot, reason, onSelect, onClose }) => {
  const { t } = useTranslation('appointments');
  const { formatDateTime, formatTime } = useFormatters();
  const [selectedStart, setSelectedStart] = useState(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const slots = listNearestSlots(listBookableSlots(doctor, useNow()), lostSlot, ALTERNATIVE_COUNT);

  // The picker shares this sheet, because iOS cannot present a modal while another is closing.
  const pickerSheetProps = usePickerSheetProps({ doctor, mode: lostSlot.mode, onSelect });
  if (isPickerOpen) return <BottomSheet isVisible onClose={onClose} {...pickerSheetProps} />;

  const selectedSlot = slots.find(({ start }) => start === selectedStart) ?? slots[0];
  const isSameDay = slots.every(({ date }) => date === getKolkataDate(lostSlot.start));
  const footer = (
    <>
      {selectedSlot && <SlotButton slot={selectedSlot} onPress={onSelect} />}
      <Button
        variant="text"
        label={t('conflict.otherDays')}
        onPress={() => setIsPickerOpen(true)}
      />
    </>
  );

  return (
    <BottomSheet isVisible onClose={onClose} footer={footer}>
      <View style={styles.badge}>
        <Icon name="calendar-remove-outline" size={28} color="warning" />
      </View>
      <Column gap="xs" role="alert">
        <AppText variant="heading">{t(`conflict.${reason}.title`)}</AppText>
        <AppText color="secondaryText">
          {t(`conflict.${reason}.message`, { time: formatTime(lostSlot.start) })}
        </AppText>
      </Column>
      <AppText variant="strong">
        {t(selectedSlot ? 'conflict.nearest' : 'conflict.noneLeft')}
      </AppText>
      <SlotGrid
        slots={slots}
        selectedSlot={selectedSlot}
        formatLabel={isSameDay ? formatTime : formatDateTime}
        onSelect={({ start }) => setSelectedStart(start)}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  badge: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.warningTint,
  },
});
