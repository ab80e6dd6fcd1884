import { formatPaise } from '@kushal/domain/common/money.js';
import { listLocalities } from '@kushal/domain/doctors/searchDoctors.js';
import { SPECIALIZATIONS } from '@kushal/domain/doctors/specializations.js';

const FEE_RANGES = [
  { maxFeePaise: 40000 },
  { minFeePaise: 40000, maxFeePaise: 70000 },
  { minFeePaise: 70000, maxFeePaise: 100000 },
  { minFeePaise: 100000 },
];
const MIN_RATINGS = [4.5, 4, 3];

/** The filters that open a sheet, in the order of their chips. */
export const FILTER_NAMES = ['specialization', 'locality', 'feeRange', 'minRating'];

const formatFeeRange = ({ minFeePaise, maxFeePaise }, t) => {
  if (!minFeePaise) return t('filters.feeUpTo', { maximum: formatPaise(maxFeePaise) });
  if (!maxFeePaise) return t('filters.feeFrom', { minimum: formatPaise(minFeePaise) });
  return `${formatPaise(minFeePaise)} – ${formatPaise(maxFeePaise)}`;
};

const LABEL_FORMATTERS = {
  specialization: (specialization, t) => t(`specializations.${specialization}`),
  locality: locality => locality,
  feeRange: formatFeeRange,
  minRating: (rating, t) => t('filters.ratingFrom', { rating }),
};

export const formatFilterValue = (filterName, value, t) => LABEL_FORMATTERS[filterName](value, t);

/** Returns a filter's values. Specializations and localities come from the index `entries`. */
export const listFilterValues = (filterName, entries) => {
  if (filterName === 'locality') return listLocalities(entries);
  if (filterName === 'specialization') {
    const listedSpecializations = new Set(entries.map(({ specialization }) => specialization));
    return SPECIALIZATIONS.filter(specialization => listedSpecializations.has(specialization));
  }
  return { feeRange: FEE_RANGES, minRating: MIN_RATINGS }[filterName];
};
