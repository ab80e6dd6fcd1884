import { MINUTE_MS } from '@kushal/domain/common/time.js';
import { searchDoctors } from '@kushal/domain/doctors/searchDoctors.js';
import { SPECIALIZATIONS } from '@kushal/domain/doctors/specializations.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  DOCTOR_INDEX_MAX_AGE_SECONDS,
  useGetDoctorIndexQuery,
} from '../database/doctors/doctorsApi.js';
import { selectPosition } from '../selectors/facilities.js';
import { useNow } from './useNow.js';

const DOCTOR_PAGE_SIZE = 10;

/** People search in English whatever the app's language, and by organ as well as by title. */
const buildSpecializationTerms = t =>
  Object.fromEntries(
    SPECIALIZATIONS.map(specialization => {
      const keys = [`specializations.${specialization}`, `searchTerms.${specialization}`];
      return [specialization, keys.flatMap(key => [t(key), t(key, { lng: 'en' })]).join(' ')];
    })
  );

/**
 * Searches the doctor index on the device, for `PagedList`. `criteria` must be memoised. The
 * result also has `entries`, the whole index, and `matchCount`.
 */
export const useDoctorSearch = (criteria, { skip = false } = {}) => {
  const { t } = useTranslation('doctors');
  const position = useSelector(selectPosition);
  const indexQuery = useGetDoctorIndexQuery(undefined, {
    skip,
    refetchOnMountOrArgChange: DOCTOR_INDEX_MAX_AGE_SECONDS,
  });
  const entries = indexQuery.currentData;
  const now = useNow(5 * MINUTE_MS);
  const [paging, setPaging] = useState(null);
  const itemLimit = paging?.criteria === criteria ? paging.itemLimit : DOCTOR_PAGE_SIZE;

  const specializationTerms = useMemo(() => buildSpecializationTerms(t), [t]);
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
