import { addDays, getKolkataDate } from '@kushal/domain/common/time.js';

import { commitWithRetry } from '../common/commitWithRetry.js';
import { processEach } from '../common/processEach.js';
import { getLastSlotDate, getSchedule, syncSlots } from './syncSlots.js';
import { updateDoctor } from './updateDoctor.js';

/** With a run every 15 minutes, this serves 19,200 doctors a day. */
const DOCTORS_PER_RUN = 200;

const fillDoctorSlots = (doctorReference, services) =>
  commitWithRetry(services.firestore, async batch => {
    const now = services.clock.now();
    const today = getKolkataDate(now);
    const toDate = getLastSlotDate(now);
    const doctorSnapshot = await doctorReference.get();
    const { verification, slotsFilledUntil } = doctorSnapshot.data() ?? {};
    if (verification !== 'verified' || slotsFilledUntil >= toDate) return;

    const fromDate = slotsFilledUntil < today ? today : addDays(slotsFilledUntil, 1);
    const schedule = await getSchedule(doctorSnapshot.id, services);
    const freeSlots = await syncSlots(
      batch,
      { doctorSnapshot, schedule, fromDate, toDate },
      services
    );
    updateDoctor(batch, doctorSnapshot, { freeSlots, slotsFilledUntil: toDate }, services);
  });

/** Adds the missing days of slots for verified doctors, those furthest behind first. */
export const fillSlots = async services => {
  const { docs } = await services.firestore
    .collection('doctors')
    .where('verification', '==', 'verified')
    .where('slotsFilledUntil', '<', getLastSlotDate(services.clock.now()))
    .limit(DOCTORS_PER_RUN)
    .select()
    .get();
  await processEach(docs, ({ ref }) => fillDoctorSlots(ref, services), services);
};
