import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useShareGroups } from '../../hooks/useShareGroups.js';
import { navigateToTab } from '../../routes/app.js';
import { CHAT_ROUTES } from '../../routes/chat.js';
import { RECORD_ROUTES } from '../../routes/records.js';
import { selectIsOnline } from '../../selectors/runtime.js';
import { selectUserId } from '../../selectors/session.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { OnlineOnly } from '../../widgets/records/OnlineOnly.js';
import { ShareGroupCard } from '../../widgets/records/ShareGroupCard.js';

const PatientList = ({ navigation, patientUserId }) => {
  const { t } = useTranslation('records');
  const query = useShareGroups({ doctorId: useSelector(selectUserId), patientUserId }, 'profileId');

  const openRecord = useCallback(
    ({ recordId }) => navigation.navigate(RECORD_ROUTES.SHARED_RECORD, { recordId }),
    [navigation]
  );
  const renderGroup = useCallback(
    ({ item }) => <ShareGroupCard shares={item.shares} onPress={openRecord} />,
    [openRecord]
  );

  return (
    <PagedList
      query={query}
      renderItem={renderGroup}
      emptyState={
        <EmptyState
          pictogram="record"
          title={t('doctor.emptyTitle')}
          message={t('doctor.emptyMessage')}
          actionLabel={t('doctor.openChats')}
          onAction={() => navigateToTab(navigation, CHAT_ROUTES.DOCTOR_CHATS)}
        />
      }
    />
  );
};

/** The records that patients share with the doctor, by patient. */
export const SharedRecordsPage = ({ navigation, route }) => {
  const { t } = useTranslation('records');
  const isOnline = useSelector(selectIsOnline);

  return (
    <Page title={t('doctor.title')} isScrollable={!isOnline}>
      <OnlineOnly>
        <PatientList navigation={navigation} patientUserId={route.params?.patientUserId} />
      </OnlineOnly>
    </Page>
  );
};
