export const FACILITY_LIMITS = {
  nameLength: 100,
  addressLength: 200,
  tagCount: 20,
  tagLength: 40,
  periodCount: 14,
};

export const MAX_IMPORT_BYTES = 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 2000;

/** The largest `limit` that the rules allow on a public list of facilities or tombstones. */
export const FACILITY_SYNC_PAGE_SIZE = 250;
