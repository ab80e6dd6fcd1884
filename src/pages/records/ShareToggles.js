import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { revokeShare, shareRecord } from '../../actions/records.js';
import { useGetRecentDoctorsQuery } from '../../database/records/sharesApi.js';
import { navigateToTab } from '../../routes/app.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { Avatar } from '../../widgets/Avatar.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { ErrorNotice } from '../../widgets/ErrorNotice.js';
import { Notice } from '../../widgets/Notice.js';
import { QueryView } from '../../widgets/QueryView.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { SwitchRow } from '../../widgets/SwitchRow.js';
import { useRecordShares } from './useRecordShares.js';

const listDistinctByName = doctors =>
  [...new Map(doctors.map(doctor => [doctor.id, doctor])).values()].sort((first, second) =>
    first.name.localeCompare(second.name)
  );

const DoctorSwitches = ({ record, shares, recentDoctors }) => {
  const { t } = useTranslation('records');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const sharedDoctors = shares.map(share => ({ id: share.doctorId, name: share.doctorName }));
  // A revoked doctor keeps a row while the page is open, so that a wrong tap can be undone.
  const [initialDoctors] = useState(sharedDoctors);
  const doctors = listDistinctByName([...initialDoctors, ...sharedDoctors, ...recentDoctors]);

  const changeShare = (doctor, isShared) =>
    dispatch(
      isShared
        ? shareRecord({ record, doctor })
        : revokeShare({ recordId: record.id, doctorId: doctor.id })
    );

  if (doctors.length === 0) {
    return (
      <Notice icon="lock-outline" title={t('sharing.onlyYou')} message={t('sharing.noDoctors')}>
        <Button
          variant="outlined"
          isCompact
          label={t('sharing.findDoctor')}
          onPress={() => navigateToTab(navigation, DOCTOR_ROUTES.DOCTORS)}
        />
      </Notice>
    );
  }

  return (
    <Card isList>
      {doctors.map(doctor => {
        const isShared = sharedDoctors.some(({ id }) => id === doctor.id);
        return (
          <SwitchRow
            key={doctor.id}
            leading={<Avatar name={doctor.name} />}
            title={t('doctorName', { name: doctor.name })}
            subtitle={t(isShared ? 'sharing.canSee' : 'sharing.cannotSee')}
            value={isShared}
            onChange={value => changeShare(doctor, value)}
          />
        );
      })}
    </Card>
  );
};

/** A switch for each doctor who has `record`, or whom the user has booked or written to. */
export const ShareToggles = ({ record }) => {
  const { t } = useTranslation('records');
  const sharesQuery = useRecordShares(record.id);
  const {
    data: recentDoctors,
    error,
    refetch,
  } = useGetRecentDoctorsQuery(undefined, { refetchOnMountOrArgChange: true });
  const skeleton = <Skeleton count={1} leading="circle" />;

  return (
    <>
      <SectionHeader title={t('sharing.sectionTitle')} subtitle={t('sharing.sectionHint')} />
      <QueryView query={sharesQuery} skeleton={skeleton}>
        {shares =>
          recentDoctors || shares.length > 0 ? (
            <DoctorSwitches record={record} shares={shares} recentDoctors={recentDoctors ?? []} />
          ) : (
            !error && skeleton
          )
        }
      </QueryView>
      {!recentDoctors && !sharesQuery.error && <ErrorNotice error={error} onRetry={refetch} />}
    </>
  );
};
