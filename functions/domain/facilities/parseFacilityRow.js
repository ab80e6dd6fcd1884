import { DomainError } from '../common/DomainError.js';
import { normalizeContactNumber, normalizeDigits } from '../common/normalize.js';
import { isWithinRegion } from '../common/region.js';
import { buildNameKey } from './buildNameKey.js';
import { FACILITY_LIMITS } from './limits.js';
import { parseOpeningHours } from './parseOpeningHours.js';
import { SERVICES, SPECIALIZATIONS } from './vocabulary.js';

const TYPE_PATTERNS = {
  hospital: /^(hospital|nursing home)s?$/,
  lab: /^(labs?|laboratory|diagnostics?( (lab|centre|center))?|pathology lab)$/,
  ambulance: /^ambulance( service)?s?$/,
  blood_bank: /^blood ?(bank|centre|center)s?$/,
};

const PRICE_BAND_PATTERNS = {
  low: /^(low|free)( cost)?$/,
  mid: /^(mid|medium|moderate)( cost)?$/,
  high: /^high( cost)?$/,
};

const BOOLEAN_PATTERNS = { yes: /^(yes|y|true|1)$/, no: /^(no|n|false|0)$/ };
const MISSING_VALUE_PATTERN = /^(n\/?a|#n\/a|null|none|nil|unknown|[-–—]+)$/i;

/** "Pediatrics" and "paediatrics", or "X-ray" and "x_ray", have the same key. */
const buildTagKey = tag => buildNameKey(tag).replace(/ /g, '').replace(/ae/g, 'e');

const refuseCell = (field, value) => {
  throw new DomainError(value === '' ? 'cell_empty' : 'cell_invalid', { field, value });
};

const parseChoice = (field, text, patterns) =>
  Object.keys(patterns).find(choice => patterns[choice].test(buildNameKey(text))) ??
  refuseCell(field, text);

const parseText = (field, text, maxLength) => {
  if (text.length > maxLength) throw new DomainError('cell_too_long', { field, maxLength });
  return text;
};

/** A coordinate has no thousands, so a comma in it is a decimal separator. */
const parseCoordinate = (field, text) => {
  const match = normalizeDigits(text).match(/^([+-]?\d{1,3}(?:[.,]\d+)?) ?°? ?[NE]?$/i);
  return match ? Number(match[1].replace(',', '.')) : refuseCell(field, text);
};

/** Takes the first of several numbers. */
const parsePhone = text =>
  normalizeContactNumber(text.split(/[,;/]/)[0]) ?? refuseCell('phone', text);

const parseTags = (field, text, knownTags) => {
  const tags = text
    .split(/[,;|]/)
    .map(tag => tag.trim())
    .filter(Boolean)
    .map(tag => knownTags.find(knownTag => buildTagKey(knownTag) === buildTagKey(tag)) ?? tag)
    .map(tag => parseText(field, tag, FACILITY_LIMITS.tagLength));
  return tags.length <= FACILITY_LIMITS.tagCount ? [...new Set(tags)] : refuseCell(field, text);
};

const parseHours = (hoursText, open24hText) => {
  if (open24hText && parseChoice('open24h', open24hText, BOOLEAN_PATTERNS) === 'yes') {
    return { open24h: true, hours: [] };
  }
  const openingHours = parseOpeningHours(hoursText);
  if (!openingHours || openingHours.hours.length > FACILITY_LIMITS.periodCount) {
    throw new DomainError('cell_invalid_hours', { value: hoursText });
  }
  return openingHours;
};

/**
 * Returns the editor's fields for the cell `values` of one imported row. Throws a DomainError that
 * names the first cell at fault.
 */
export const parseFacilityRow = values => {
  const readCell = field => {
    const text = (values[field] ?? '').replace(/\s+/g, ' ');
    return MISSING_VALUE_PATTERN.test(text) ? '' : text;
  };
  if (buildNameKey(readCell('name')) === '') refuseCell('name', readCell('name'));

  const fields = {
    name: parseText('name', readCell('name'), FACILITY_LIMITS.nameLength),
    type: parseChoice('type', readCell('type'), TYPE_PATTERNS),
    lat: parseCoordinate('lat', readCell('lat')),
    lng: parseCoordinate('lng', readCell('lng')),
    phone: parsePhone(readCell('phone')),
    address: parseText('address', readCell('address'), FACILITY_LIMITS.addressLength),
    ...parseHours(readCell('hours'), readCell('open24h')),
    specializations: parseTags('specializations', readCell('specializations'), SPECIALIZATIONS),
    services: parseTags('services', readCell('services'), SERVICES),
    priceBand: readCell('priceBand')
      ? parseChoice('priceBand', readCell('priceBand'), PRICE_BAND_PATTERNS)
      : null,
  };
  if (!isWithinRegion(fields)) {
    throw new DomainError('row_outside_region', { value: `${fields.lat}, ${fields.lng}` });
  }
  return fields;
};
