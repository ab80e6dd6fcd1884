import { FACILITY_SYNC_PAGE_SIZE } from '@kushal/domain/facilities/limits.js';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { facilitiesReceived, facilityRefreshCompleted } from '../../reducers/facilities.js';
import { withTimeout } from '../../utilities/withTimeout.js';
import { fetchDocuments } from '../documents.js';

/** A full page is about 100 kB, which takes longer than an ordinary read on a weak signal. */
const PAGE_TIMEOUT_MS = 30000;

/** Calls `onPage(documents)` for each page of `source` whose revisions exceed `revision`. */
const readChanges = async ({ source, revision, onPage }) => {
  const pageQuery = query(
    source,
    where('revision', '>', revision),
    orderBy('revision'),
    limit(FACILITY_SYNC_PAGE_SIZE)
  );
  const page = await withTimeout(fetchDocuments(pageQuery), PAGE_TIMEOUT_MS);
  onPage(page);
  if (page.length === FACILITY_SYNC_PAGE_SIZE) {
    await readChanges({ source, revision: page.at(-1).revision, onPage });
  }
};

/**
 * Reads the facilities and tombstones that changed since the last refresh. Each page of facilities
 * is stored as it arrives, so an interrupted refresh continues from there.
 */
export const refreshFacilityCache = async ({ firestore, dispatch, getState }) => {
  const { facilityRevision, tombstoneRevision } = getState().facilities;
  const tombstones = [];
  await Promise.all([
    readChanges({
      source: query(collection(firestore, 'facilities'), where('verified', '==', true)),
      revision: facilityRevision,
      onPage: page => dispatch(facilitiesReceived(page)),
    }),
    readChanges({
      source: collection(firestore, 'facilityTombstones'),
      revision: tombstoneRevision,
      onPage: page => tombstones.push(...page),
    }),
  ]);
  dispatch(facilityRefreshCompleted({ tombstones, completedAt: Date.now() }));
};
