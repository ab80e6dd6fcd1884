import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import { buildProduct } from '@kushal/domain/catalogue/buildProduct.js';

import { readPriceList } from '../../functions/src/catalogue/priceList/readPriceList.js';

/** Returns the active products that an import of `path` (CSV, XLSX or .gz of one) would create. */
export const loadCatalogue = async path => {
  const bytes = await readFile(path);
  const { entries } = await readPriceList(path.endsWith('.gz') ? gunzipSync(bytes) : bytes);
  return entries
    .filter(({ fields }) => fields.name && fields.mrpPaise && fields.active !== false)
    .map(({ id, fields }) => Object.assign(buildProduct(fields), { id }));
};
