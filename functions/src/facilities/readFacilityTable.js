import { DomainError } from '@kushal/domain/common/DomainError.js';
import { MAX_IMPORT_ROW_COUNT } from '@kushal/domain/facilities/limits.js';
import { parseFacilityRow } from '@kushal/domain/facilities/parseFacilityRow.js';

import { readTable } from '../common/tables/readTable.js';

const HEADER_NAMES = {
  name: ['name', 'facility name', 'facility', 'hospital name'],
  type: ['type', 'facility type', 'category'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'longitude', 'lon', 'long'],
  phone: ['phone', 'phone number', 'phone no', 'telephone', 'contact', 'contact number', 'mobile'],
  address: ['address'],
  hours: ['hours', 'opening hours', 'timings', 'timing'],
  open24h: ['open24h', 'open 24 hours', '24 hours', '24x7'],
  specializations: ['specializations', 'specialisations', 'specialities', 'specialties'],
  services: ['services'],
  priceBand: ['price band', 'bed price band', 'cost'],
};

/**
 * Reads a CSV or XLSX list of facilities. Returns its `columns`, the valid rows as `entries`
 * (`{ rowNumber, fields }`), and the refused rows as `errors` (`{ rowNumber, reason, details }`).
 */
export const readFacilityTable = async bytes => {
  const { columns, rows } = await readTable(bytes, {
    headerNames: HEADER_NAMES,
    requiredFields: ['name', 'type', 'lat', 'lng', 'phone'],
    maxRowCount: MAX_IMPORT_ROW_COUNT,
  });

  const entries = [];
  const errors = [];
  for (const { rowNumber, values, hasExtraCells } of rows) {
    try {
      if (hasExtraCells) throw new DomainError('row_extra_cells');
      entries.push({ rowNumber, fields: parseFacilityRow(values) });
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      errors.push({ rowNumber, reason: error.reason, details: error.details });
    }
  }
  return { columns, entries, errors };
};
