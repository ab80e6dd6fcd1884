import currency from 'currency.js';

import { normalizeDigits } from './normalize.js';

/** Formats integer paise with Indian grouping and without zero paise: ₹160, ₹1,23,456.50. */
export const formatPaise = paise =>
  currency(paise, { fromCents: true, symbol: '₹', useVedic: true }).format().replace(/\.00$/, '');

/** Parses an amount in rupees such as "₹1,055.00" or "Rs. 45/-" to paise; null when malformed. */
export const parseRupees = text => {
  const amount = normalizeDigits(String(text ?? '')).replace(/₹|rs\.?|inr|\/-|\s/gi, '');
  const isValid = /^(?:\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.\d+)?$/.test(amount);
  return isValid ? currency(amount).intValue : null;
};

/** Returns the discounted price of one unit in paise, rounded half up. */
export const calculateUnitPrice = ({ mrpPaise, discountPct }) =>
  Math.round((mrpPaise * (100 - discountPct)) / 100);
