import { getQueryKey, startsWithDoctorTerm } from '@kushal/domain/doctors/searchKeys.js';
import { useMemo } from 'react';

import { useHasDoctorWithKeyQuery } from '../database/doctors/doctorsApi.js';
import { useDoctorSearch } from './useDoctorSearch.js';
import { useSpecializationTerms } from './useSpecializationTerms.js';

const MIN_QUERY_LENGTH = 3;

/**
 * Returns whether a doctor matches the `text` of a search that is mostly for medicines. It downloads
 * the doctor index only for a text that starts with a doctor term, a name or a locality.
 */
export const useHasDoctorMatches = (text, { skip }) => {
  const isSearchable = !skip && text.length >= MIN_QUERY_LENGTH;
  const hasDoctorTerm = startsWithDoctorTerm(text, useSpecializationTerms());
  const searchKey = getQueryKey(text);
  const { currentData: hasDoctorWithKey } = useHasDoctorWithKeyQuery(searchKey, {
    skip: !isSearchable || hasDoctorTerm || !searchKey,
  });

  const needsIndex = isSearchable && (hasDoctorTerm || hasDoctorWithKey === true);
  const criteria = useMemo(() => ({ text }), [text]);
  const { matchCount } = useDoctorSearch(criteria, { skip: !needsIndex });
  return needsIndex && matchCount > 0;
};
