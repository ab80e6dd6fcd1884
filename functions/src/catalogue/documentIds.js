import { buildNameKey } from '@kushal/domain/catalogue/nameKeys.js';
import { memoize } from '@kushal/domain/common/memoize.js';

import { hashToId } from '../common/hashToId.js';

export const buildProductId = ({ itemCode, identityKey }) =>
  hashToId(itemCode ? `code:${itemCode}` : `identity:${identityKey}`);

export const buildSupplierId = memoize(name => hashToId(buildNameKey(name)));
