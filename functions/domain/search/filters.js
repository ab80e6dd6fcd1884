/** Each band holds the discounted prices from `minPaise` up to, but not including, `maxPaise`. */
export const PRICE_BANDS = [
  { id: 'under100', minPaise: 0, maxPaise: 10000 },
  { id: 'from100', minPaise: 10000, maxPaise: 25000 },
  { id: 'from250', minPaise: 25000, maxPaise: 50000 },
  { id: 'from500', minPaise: 50000, maxPaise: 100000 },
  { id: 'from1000', minPaise: 100000, maxPaise: Infinity },
];

/** The lower bound of each discount band above 0, in percent. */
export const DISCOUNT_BANDS = [1, 10, 20, 30];

export const EMPTY_FILTERS = {
  category: null,
  rxRequired: null,
  priceBand: null,
  minDiscountPct: null,
};

export const getPriceBand = pricePaise => PRICE_BANDS.find(band => pricePaise < band.maxPaise).id;

export const getDiscountBand = discountPct =>
  Math.max(0, ...DISCOUNT_BANDS.filter(band => band <= discountPct));

/** Returns `[{ field, values }]`: a product matches when each field holds one of its values. */
export const listFilterConditions = filters => {
  const { category, rxRequired, priceBand, minDiscountPct } = { ...EMPTY_FILTERS, ...filters };
  const conditions = Object.entries({ category, rxRequired, priceBand })
    .filter(([, value]) => value !== null)
    .map(([field, value]) => ({ field, values: [value] }));
  if (minDiscountPct === null) return conditions;
  const discountBands = DISCOUNT_BANDS.filter(band => band >= minDiscountPct);
  return [...conditions, { field: 'discountBand', values: discountBands }];
};
