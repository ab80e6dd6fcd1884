import { getKolkataDate } from '@kushal/domain/common/time.js';

import { getSchedule, syncSlots } from '../doctors/syncSlots.js';

/**
 * Adds the writes that release an appointment's slot. The schedule may have changed since the
 * booking, so that day's slots are generated again. Returns the doctor's new `freeSlots`.
 */
export const releaseSlot = async (batch, { doctorSnapshot, appointment }, services) => {
  const date = getKolkataDate(appointment.start);
  const schedule = await getSchedule(doctorSnapshot.id, services);
  const releasedSlotIds = [appointment.slotId];
  return syncSlots(
    batch,
    { doctorSnapshot, schedule, fromDate: date, toDate: date, releasedSlotIds },
    services
  );
};
