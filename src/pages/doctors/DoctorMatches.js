import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoctorSearch } from '../../hooks/useDoctorSearch.js';
import { navigateToTab } from '../../routes/app.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { Column } from '../../widgets/Column.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { DoctorCard } from './DoctorCard.js';

const MATCH_LIMIT = 2;

/** The nearest doctors that match the text of Home's search. It renders nothing when none do. */
export const DoctorMatches = ({ query: text }) => {
  const { t } = useTranslation('doctors');
  const navigation = useNavigation();
  const criteria = useMemo(() => ({ text }), [text]);
  const { currentData: entries, matchCount } = useDoctorSearch(criteria);
  if (matchCount === 0) return null;

  const openAllMatches = () => navigateToTab(navigation, DOCTOR_ROUTES.DOCTORS, { text });

  return (
    <Column gap="md">
      <SectionHeader
        title={t('tabs.Doctors')}
        actionLabel={t('actions.seeAll')}
        onAction={matchCount > MATCH_LIMIT ? openAllMatches : undefined}
      />
      {entries.slice(0, MATCH_LIMIT).map(entry => (
        <DoctorCard key={entry.id} entry={entry} />
      ))}
    </Column>
  );
};
