import { buildProduct } from '@kushal/domain/catalogue/buildProduct.js';
import { buildSupplier } from '@kushal/domain/catalogue/buildSupplier.js';

import { buildSupplierId } from '../../functions/src/catalogue/documentIds.js';
import { rebuildSearchShards } from '../../functions/src/search/rebuildSearchShards.js';
import { OVER_THE_COUNTER_MEDICINES, PRESCRIPTION_MEDICINES } from './catalogue/medicines.js';
import { OTHER_PRODUCTS } from './catalogue/otherProducts.js';
import { writeDocuments } from './writeDocuments.js';

const MEDICINE_MANUFACTURERS = ['Hooghly Labs', 'Maidan Pharma', 'Delta Remedies'];
const MANUFACTURER_BY_CATEGORY = {
  health: 'Sundarban Wellness',
  cosmetic: 'Shiuli Naturals',
  equipment: 'Howrah Surgicals',
};
const MANUFACTURERS = [...MEDICINE_MANUFACTURERS, ...Object.values(MANUFACTURER_BY_CATEGORY)];

/** Products take these values in rotation. */
const DISCOUNTS = [20, 15, 10, 18, 25, 12, 30];
const STOCKS = [250, 120, 80, 64, 300, 45, 180, 4, 96, 150, 210, 72, 0, 140, 8, 55, 400];

const BRAND_PRICE_FACTORS = [1, 0.85, 0.7];
const STRENGTH_PRICE_FACTORS = [1, 1.6, 2.5];

/** Values that tests and screenshots depend on, by product id. */
const FIXED_FIELDS = {
  'sample-telvora-40': { mrpPaise: 10000, discountPct: 20, stock: 5000 },
  'sample-telmisure-40': { mrpPaise: 4000, discountPct: 15, stock: 300 },
  'sample-sartanil-40': { mrpPaise: 6800, discountPct: 10, stock: 120 },
  'sample-parasure-650': { mrpPaise: 3360, discountPct: 20, stock: 5000 },
  'sample-febrinor-500': { mrpPaise: 1500, discountPct: 15, stock: 4 },
  'sample-glucorin-500': { stock: 5000 },
  'sample-clavinor-500': { isCompositionComplete: false },
  'sample-moxivana-500': { isCompositionComplete: false },
  'sample-telvora-am-40': { isCompositionComplete: false },
  'sample-sartanil-am-40': { isCompositionComplete: false },
  'sample-gastrinor-40-capsule': { active: false },
};

const expandMedicine = ([brands, salt, strengths, suffix, packLabel, mrpRupees], rxRequired) =>
  brands.split(' ').flatMap((brand, brandIndex) =>
    strengths.map((strength, strengthIndex) => ({
      name: `${brand} ${strength}${salt.includes('%') ? '%' : ''} ${suffix}`,
      composition: salt.replace('#', strength),
      packLabel,
      manufacturer: MEDICINE_MANUFACTURERS[brandIndex],
      rxRequired,
      mrpPaise:
        Math.round(
          mrpRupees * BRAND_PRICE_FACTORS[brandIndex] * STRENGTH_PRICE_FACTORS[strengthIndex]
        ) * 100,
    }))
  );

const listProductFields = () => [
  ...PRESCRIPTION_MEDICINES.flatMap(medicine => expandMedicine(medicine, true)),
  ...OVER_THE_COUNTER_MEDICINES.flatMap(medicine => expandMedicine(medicine, false)),
  ...Object.entries(OTHER_PRODUCTS).flatMap(([category, products]) =>
    products.map(([name, packLabel, mrpRupees, composition]) => ({
      name,
      category,
      composition,
      packLabel,
      manufacturer: MANUFACTURER_BY_CATEGORY[category],
      mrpPaise: mrpRupees * 100,
    }))
  ),
];

const buildSampleId = name =>
  `sample-${name.replace(/ Tablet$/, '')}`.toLowerCase().replace(/[^a-z\d]+/g, '-');

/** The seeded `products` documents by id, for seeds that copy a product's fields. */
export const SAMPLE_PRODUCTS = Object.fromEntries(
  listProductFields().map((fields, index) => {
    const id = buildSampleId(fields.name);
    const product = buildProduct({
      ...fields,
      itemCode: `K${1001 + index}`,
      supplierId: buildSupplierId(fields.manufacturer),
      discountPct: DISCOUNTS[index % DISCOUNTS.length],
      stock: STOCKS[index % STOCKS.length],
      ...FIXED_FIELDS[id],
    });
    return [id, product];
  })
);

export const seedCatalogue = async services => {
  const suppliers = [
    ...MANUFACTURERS.map(name => buildSupplier({ name, kind: 'manufacturer' })),
    buildSupplier({ name: 'Bagbazar Distributors', kind: 'supplier' }),
    buildSupplier({ name: 'Kushal Pharmacy', kind: 'pharmacy' }),
  ];
  await writeDocuments(
    services.firestore,
    Object.fromEntries([
      ...suppliers.map(supplier => [`suppliers/${buildSupplierId(supplier.name)}`, supplier]),
      ...Object.entries(SAMPLE_PRODUCTS).map(([id, product]) => [`products/${id}`, product]),
    ])
  );
  await rebuildSearchShards(services);
};
