import { SPECIALIZATIONS } from '@kushal/domain/doctors/specializations.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** People search in English whatever the app's language, and by organ as well as by title. */
const buildSpecializationTerms = t =>
  Object.fromEntries(
    SPECIALIZATIONS.map(specialization => {
      const keys = [`specializations.${specialization}`, `searchTerms.${specialization}`];
      return [specialization, keys.flatMap(key => [t(key), t(key, { lng: 'en' })]).join(' ')];
    })
  );

/** Maps each specialization to the words that find it. */
export const useSpecializationTerms = () => {
  const { t } = useTranslation('doctors');
  return useMemo(() => buildSpecializationTerms(t), [t]);
};
