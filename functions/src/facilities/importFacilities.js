import { calculateDistanceKm } from '@kushal/domain/common/distance.js';
import { buildFacility } from '@kushal/domain/facilities/buildFacility.js';
import { importFacilitiesSchema } from '@kushal/domain/facilities/schemas.js';

import { addAuditEvent } from '../common/addAuditEvent.js';
import { commitWithRetry } from '../common/commitWithRetry.js';
import { listDocuments } from '../common/documents.js';
import { hashToId } from '../common/hashToId.js';
import { splitIntoChunks } from '../common/splitIntoChunks.js';
import { readFacilityTable } from './readFacilityTable.js';

const BATCH_SIZE = 400;
const MAX_LISTED_ROW_COUNT = 100;

/** Two facilities with the same type and name are branches only when they are further apart. */
const DUPLICATE_DISTANCE_KM = 0.2;

const isSameFacility = (first, second) =>
  first.nameKey === second.nameKey &&
  first.type === second.type &&
  calculateDistanceKm(first, second) <= DUPLICATE_DISTANCE_KM;

/** A row keeps its id, so importing it again does not restore a name that an operator changed. */
const buildImportedId = ({ type, nameKey, lat, lng }) =>
  hashToId([type, nameKey, lat, lng].join('|'));

const listNewFacilities = async (entries, firestore) => {
  const knownFacilities = await listDocuments(
    firestore.collection('facilities').select('type', 'nameKey', 'lat', 'lng')
  );
  const newFacilities = [];
  for (const { rowNumber, fields } of entries) {
    const facility = buildFacility(fields);
    const id = buildImportedId(facility);
    if (!knownFacilities.some(known => known.id === id || isSameFacility(known, facility))) {
      knownFacilities.push({ ...facility, id });
      newFacilities.push({ id, rowNumber, facility });
    }
  }
  return newFacilities;
};

const createFacilities = (newFacilities, caller, services) =>
  commitWithRetry(services.firestore, async batch => {
    const { firestore } = services;
    const snapshots = await firestore.getAll(
      ...newFacilities.map(({ id }) => firestore.doc(`facilities/${id}`))
    );
    const missingFacilities = newFacilities.filter((_, index) => !snapshots[index].exists);
    missingFacilities.forEach(({ id, facility }) => {
      batch.create(firestore.doc(`facilities/${id}`), facility);
    });
    const after = { facilityCount: missingFacilities.length };
    addAuditEvent(
      batch,
      { caller, action: 'import_facilities', targetPath: 'facilities', after },
      services
    );
  });

/**
 * Adds a file's new rows as unverified facilities, or previews them when `isDryRun`. It never
 * changes a stored facility, so an interrupted import can run again.
 */
export const importFacilities = {
  access: 'operator',
  schema: importFacilitiesSchema,
  handle: async ({ caller, data: { fileBase64, isDryRun } }, services) => {
    const { columns, entries, errors } = await readFacilityTable(Buffer.from(fileBase64, 'base64'));
    const newFacilities = await listNewFacilities(entries, services.firestore);

    if (!isDryRun) {
      for (const chunk of splitIntoChunks(newFacilities, BATCH_SIZE)) {
        await createFacilities(chunk, caller, services);
      }
    }

    return {
      columns,
      newCount: newFacilities.length,
      duplicateCount: entries.length - newFacilities.length,
      errorCount: errors.length,
      newRows: newFacilities
        .slice(0, MAX_LISTED_ROW_COUNT)
        .map(({ rowNumber, facility: { name, type } }) => ({ rowNumber, name, type })),
      errors: errors.slice(0, MAX_LISTED_ROW_COUNT),
    };
  },
};
