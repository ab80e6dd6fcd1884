import { compactNumber, normalizePhoneNumber } from '../common/normalize.js';

/** An order number has seven digits: `minimum` is inclusive and `maximum` is exclusive. */
export const ORDER_NUMBER_RANGE = { minimum: 1000000, maximum: 10000000 };

export const formatOrderNumber = digits => `K-${digits}`;

/**
 * Returns the `{ field, value }` of orders that `text` names by order number or by recipient's
 * phone, or null when it is neither.
 */
export const parseOrderSearch = text => {
  const phone = normalizePhoneNumber(text);
  if (phone) return { field: 'address.phone', value: phone };
  const match = compactNumber(text).match(/^#?k?(\d{7})$/i);
  return match && { field: 'number', value: formatOrderNumber(match[1]) };
};
