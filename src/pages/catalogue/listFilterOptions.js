import { PRODUCT_CATEGORIES } from '@kushal/domain/catalogue/limits.js';
import { formatPaise } from '@kushal/domain/common/money.js';
import { DISCOUNT_BANDS, PRICE_BANDS } from '@kushal/domain/search/filters.js';

const formatPriceBand = ({ minPaise, maxPaise }, t) => {
  if (minPaise === 0) return t('filters.priceUnder', { max: formatPaise(maxPaise) });
  if (maxPaise === Infinity) return t('filters.priceFrom', { min: formatPaise(minPaise) });
  return t('filters.priceBetween', { min: formatPaise(minPaise), max: formatPaise(maxPaise) });
};

/** Returns `[{ name, label, options: [{ value, label }] }]`, one for each search filter. */
export const listFilterOptions = t =>
  Object.entries({
    category: PRODUCT_CATEGORIES.map(value => ({ value, label: t(`categories.${value}`) })),
    priceBand: PRICE_BANDS.map(band => ({ value: band.id, label: formatPriceBand(band, t) })),
    minDiscountPct: DISCOUNT_BANDS.map((percent, index) => ({
      value: percent,
      label: t(index === 0 ? 'filters.anyDiscount' : 'filters.minDiscount', { percent }),
    })),
    rxRequired: [
      { value: true, label: t('filters.rxOnly') },
      { value: false, label: t('filters.noRx') },
    ],
  }).map(([name, options]) => ({ name, label: t(`filters.${name}`), options }));
