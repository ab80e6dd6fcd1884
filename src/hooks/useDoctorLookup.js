import { getQueryKey, startsWithDoctorTerm } from '@kushal/domain/doctors/searchKeys.js';
import { useMemo } from 'react';

import { useHasDoctorWithKeyQuery } from '../database/doctors/doctorsApi.js';
import { useDoctorSearch } from './useDoctorSearch.js';
import { useSpecializationTerms } from './useSpecializationTerms.js';

const MIN_QUERY_LENGTH = 3;

/**
 * Returns `{ matches, isPending }` for the `text` of a search that is mostly for medicines, where
 * `matches` is the first page of doctors. It downloads the doctor index only for a text that starts
 * with a doctor term, a name or a locality, or when the search `hasNoProducts`.
 */
export const useDoctorLookup = (text, { skip, hasNoProducts }) => {
  const isSearchable = !skip && text.length >= MIN_QUERY_LENGTH;
  const hasDoctorTerm = startsWithDoctorTerm(text, useSpecializationTerms());
  const searchKey = getQueryKey(text);
  const keyQuery = useHasDoctorWithKeyQuery(searchKey, {
    skip: !isSearchable || hasDoctorTerm || !searchKey,
  });

  const needsIndex =
    isSearchable && (hasNoProducts || hasDoctorTerm || keyQuery.currentData === true);
  const criteria = useMemo(() => ({ text }), [text]);
  const search = useDoctorSearch(criteria, { skip: !needsIndex });
  return {
    matches: needsIndex ? (search.currentData ?? []) : [],
    isPending: keyQuery.isFetching || search.isFetching,
  };
};
