import { buildProduct } from '@kushal/domain/catalogue/buildProduct.js';

/** Builds a `products` document: ₹100 at 20% off, in stock, with no prescription needed. */
export const buildTestProduct = (fields = {}) =>
  buildProduct({
    name: 'Parasure 650 Tablet',
    composition: 'Paracetamol 650 mg',
    packLabel: 'Strip of 10',
    manufacturer: 'Hooghly Labs',
    rxRequired: false,
    mrpPaise: 10000,
    discountPct: 20,
    stock: 100,
    ...fields,
  });
