import { hash } from 'node:crypto';

import { buildNameKey } from '@kushal/domain/catalogue/nameKeys.js';
import { memoize } from '@kushal/domain/common/memoize.js';

const ID_LENGTH = 24;

/** Hashed ids make a repeated create idempotent, and spread bulk writes over the key range. */
export const hashToId = data => hash('sha256', data).slice(0, ID_LENGTH);

export const buildProductId = ({ itemCode, identityKey }) =>
  hashToId(itemCode ? `code:${itemCode}` : `identity:${identityKey}`);

export const buildSupplierId = memoize(name => hashToId(buildNameKey(name)));
