import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { navigateToTab } from '../../routes/app.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { Column } from '../../widgets/Column.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { DoctorCard } from './DoctorCard.js';

const MATCH_LIMIT = 2;

/** The first of `matches`, the doctors that `useDoctorLookup` found for `text` in Home's search. */
export const DoctorMatches = ({ text, matches }) => {
  const { t } = useTranslation('doctors');
  const navigation = useNavigation();
  const openAllMatches = () => navigateToTab(navigation, DOCTOR_ROUTES.DOCTORS, { text });

  return (
    <Column gap="md">
      <SectionHeader
        title={t('tabs.Doctors')}
        actionLabel={t('actions.seeAll')}
        onAction={matches.length > MATCH_LIMIT ? openAllMatches : undefined}
      />
      {matches.slice(0, MATCH_LIMIT).map(entry => (
        <DoctorCard key={entry.id} entry={entry} />
      ))}
    </Column>
  );
};
