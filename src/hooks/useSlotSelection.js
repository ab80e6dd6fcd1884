import { getKolkataDate } from '@kushal/domain/common/time.js';
import { listBookableSlots } from '@kushal/domain/doctors/freeSlots.js';
import { useMemo, useState } from 'react';

import { useNow } from './useNow.js';

/**
 * Holds the state of a `SlotPicker` for a live `doctor`, who may still be loading. It opens on the
 * first day with a free slot. `selectedSlot` becomes undefined when someone else books it.
 */
export const useSlotSelection = (doctor, initialMode) => {
  const now = useNow();
  const [choice, setChoice] = useState({});
  const bookableSlots = useMemo(
    () => (doctor ? listBookableSlots(doctor, now) : []),
    [doctor, now]
  );

  const isVideoOnly =
    bookableSlots.length > 0 && bookableSlots.every(slot => slot.mode === 'video');
  const mode = choice.mode ?? initialMode ?? (isVideoOnly ? 'video' : 'clinic');
  const slots = bookableSlots.filter(slot => slot.mode === mode);
  const today = getKolkataDate(now);
  const date = choice.date >= today ? choice.date : (slots[0]?.date ?? today);

  return {
    today,
    mode,
    date,
    slots,
    selectedSlot: slots.find(({ start }) => start === choice.start),
    selectMode: nextMode => setChoice({ mode: nextMode }),
    selectDate: nextDate => setChoice({ mode, date: nextDate }),
    selectSlot: setChoice,
  };
};
