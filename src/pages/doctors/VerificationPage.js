import { useTranslation } from 'react-i18next';

import { Page } from '../../widgets/Page.js';
import { SegmentedControl } from '../../widgets/SegmentedControl.js';
import { FacilityVerificationList } from '../facilities/FacilityVerificationList.js';
import { DoctorVerificationList } from './DoctorVerificationList.js';

const SEGMENTS = [
  { value: 'doctors', icon: 'stethoscope' },
  { value: 'facilities', icon: 'hospital-building' },
];

/** The operator's Verify tab. Params: segment?, doctors or facilities. */
export const VerificationPage = ({ navigation, route }) => {
  const { t } = useTranslation('doctors');
  const segment = route.params?.segment ?? 'doctors';
  const options = SEGMENTS.map(option => ({ ...option, label: t(`verification.${option.value}`) }));

  return (
    <Page
      title={t('tabs.Verification')}
      toolbar={
        <SegmentedControl
          options={options}
          value={segment}
          onChange={value => navigation.setParams({ segment: value })}
        />
      }
      isScrollable={false}
    >
      {segment === 'doctors' ? <DoctorVerificationList /> : <FacilityVerificationList />}
    </Page>
  );
};
