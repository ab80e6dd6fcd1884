import { MINUTE_MS } from '@kushal/domain/common/time.js';
import { searchDoctors } from '@kushal/domain/doctors/searchDoctors.js';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import {
  DOCTOR_INDEX_MAX_AGE_SECONDS,
  useGetDoctorIndexQuery,
} from '../database/doctors/doctorsApi.js';
import { selectPosition } from '../selectors/facilities.js';
import { useNow } from './useNow.js';
import { useSpecializationTerms } from './useSpecializationTerms.js';

const DOCTOR_PAGE_SIZE = 10;

/**
 * Searches the doctor index on the device, for `PagedList`. `criteria` must be memoised. The
 * result also has `entries`, the whole index, and `matchCount`.
 */
export const useDoctorSearch = (criteria, { skip = false } = {}) => {
  const position = useSelector(selectPosition);
  const indexQuery = useGetDoctorIndexQuery(undefined, {
    skip,
    refetchOnMountOrArgChange: DOCTOR_INDEX_MAX_AGE_SECONDS,
  });
  const entries = indexQuery.currentData;
  const now = useNow(5 * MINUTE_MS);
  const [paging, setPaging] = useState(null);
  const itemLimit = paging?.criteria === criteria ? paging.itemLimit : DOCTOR_PAGE_SIZE;

  const specializationTerms = useSpecializationTerms();
  const matches = useMemo(
    () => entries && searchDoctors(entries, criteria, { now, position, specializationTerms }),
    [entries, criteria, now, position, specializationTerms]
  );

  return {
    ...indexQuery,
    entries,
    currentData: useMemo(() => matches?.slice(0, itemLimit), [matches, itemLimit]),
    matchCount: matches?.length ?? 0,
    hasNextPage: matches?.length > itemLimit,
    fetchNextPage: () => setPaging({ criteria, itemLimit: itemLimit + DOCTOR_PAGE_SIZE }),
  };
};
