import { addDays, getKolkataDate } from '../common/time.js';
import { EMPTY_RATING } from './rating.js';

/** Builds the `doctors` document of a first application. */
export const buildDoctor = ({ userId, credentials, clinic, now }) => ({
  ...credentials,
  ...clinic,
  ...EMPTY_RATING,
  userId,
  verification: 'pending',
  pediatricEmergency: false,
  autoConfirm: false,
  freeSlots: [],
  slotsFilledUntil: addDays(getKolkataDate(now), -1),
  updatedAt: now,
});

/** Removes a typed "Dr", because the app adds the title in the reader's language. */
export const removeDoctorTitle = name => name.replace(/^(?:dr|ডাঃ|ডা|डॉ)(?:\.\s*|\s+)(?=\S)/i, '');
