import { normalizeDigits } from '../common/normalize.js';
import { toKolkataMoment } from '../common/time.js';

export const isBatchRequired = ({ category }) => category === 'medicine';

/** A pack that expires in `expiry` (YYYY-MM) is usable through the last day of that month. */
export const isBatchExpired = (expiry, now) => expiry < toKolkataMoment(now).format('YYYY-MM');

/** Parses an expiry as packs print it (03/28, 3-2028, 0328) to YYYY-MM; null when malformed. */
export const parseExpiry = text => {
  const match = normalizeDigits(text)
    .trim()
    .match(/^(?:(\d{1,2})\s*[/.\s-]\s*|(\d{2}))(?:20)?(\d{2})$/);
  const month = Number(match?.[1] ?? match?.[2]);
  return month >= 1 && month <= 12 ? `20${match[3]}-${String(month).padStart(2, '0')}` : null;
};

/** Formats YYYY-MM as MM/YYYY. */
export const formatExpiry = expiry => expiry.split('-').reverse().join('/');
