import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { verificationApi } from '../../database/doctors/verificationApi.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useDoctorSearch } from '../../hooks/useDoctorSearch.js';
import { usePagedLiveQuery } from '../../hooks/usePagedLiveQuery.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { DoctorIdentity } from '../../widgets/doctors/DoctorIdentity.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { FilterChips } from '../../widgets/FilterChips.js';
import { Icon } from '../../widgets/Icon.js';
import { PagedList } from '../../widgets/PagedList.js';
import { Row } from '../../widgets/Row.js';
import { SearchField } from '../../widgets/SearchField.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { APPLICATION_STATUS_STYLES } from './applicationStatuses.js';

const ApplicantCard = memo(({ doctorId, name, specialization, detail }) => {
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate(DOCTOR_ROUTES.DOCTOR_VERIFICATION, { doctorId })}>
      <Row>
        <Column fill>
          <DoctorIdentity name={name} specialization={specialization} detail={detail} />
        </Column>
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
    </Card>
  );
});

const renderApplication = ({ item: { id, credentials } }) => (
  <ApplicantCard
    doctorId={id}
    name={credentials.name}
    specialization={credentials.specialization}
    detail={`${credentials.council} ${credentials.regNumber}`}
  />
);

const renderIndexEntry = ({ item: { id, name, specialization, locality } }) => (
  <ApplicantCard doctorId={id} name={name} specialization={specialization} detail={locality} />
);

/** The operator's doctors by status. The verified ones come from the index, to be searchable. */
export const DoctorVerificationList = () => {
  const { t } = useTranslation('doctors');
  const [status, setStatus] = useState('pending');
  const [text, setText] = useState('');
  const debouncedText = useDebouncedValue(text);
  const isVerified = status === 'verified';
  const criteria = useMemo(() => ({ text: debouncedText }), [debouncedText]);
  const search = useDoctorSearch(criteria, { skip: !isVerified });
  const applicationsQuery = usePagedLiveQuery(
    verificationApi.endpoints.watchDoctorApplications,
    { status },
    { skip: isVerified }
  );

  const header = (
    <>
      <FilterChips
        values={Object.keys(APPLICATION_STATUS_STYLES)}
        selectedValue={status}
        getLabel={value => t(`verification.statuses.${value}`)}
        onSelect={setStatus}
      />
      {isVerified && (
        <SearchField placeholder={t('verification.search')} value={text} onChangeText={setText} />
      )}
    </>
  );

  return (
    <PagedList
      query={isVerified ? search : applicationsQuery}
      renderItem={isVerified ? renderIndexEntry : renderApplication}
      header={header}
      skeleton={<Skeleton leading="circle" />}
      emptyState={
        isVerified && debouncedText ? (
          <EmptyState
            pictogram="search"
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
          />
        ) : (
          <EmptyState
            pictogram="checklist"
            title={t('verification.emptyTitle')}
            message={t('verification.emptyMessage')}
          />
        )
      }
    />
  );
};
