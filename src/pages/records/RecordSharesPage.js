import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useShareGroups } from '../../hooks/useShareGroups.js';
import { navigateToTab } from '../../routes/app.js';
import { RECORD_ROUTES } from '../../routes/records.js';
import { selectUserId } from '../../selectors/session.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Notice } from '../../widgets/Notice.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { ShareGroupCard } from '../../widgets/records/ShareGroupCard.js';

/** Shows the owner which doctor can see which record. */
export const RecordSharesPage = ({ navigation }) => {
  const { t } = useTranslation('records');
  const query = useShareGroups({ patientUserId: useSelector(selectUserId) }, 'doctorId');

  const openRecord = useCallback(
    ({ recordId }) => navigation.navigate(RECORD_ROUTES.RECORD, { recordId }),
    [navigation]
  );
  const renderGroup = useCallback(
    ({ item }) => <ShareGroupCard shares={item.shares} isOwner onPress={openRecord} />,
    [openRecord]
  );

  return (
    <Page title={t('sharing.title')} isScrollable={false}>
      <PagedList
        query={query}
        header={
          query.currentData?.length > 0 ? (
            <Notice icon="shield-lock-outline" message={t('sharing.explanation')} />
          ) : null
        }
        renderItem={renderGroup}
        emptyState={
          <EmptyState
            pictogram="shield"
            title={t('sharing.emptyTitle')}
            message={t('sharing.emptyMessage')}
            actionLabel={t('sharing.openRecords')}
            onAction={() => navigateToTab(navigation, RECORD_ROUTES.RECORDS)}
          />
        }
      />
    </Page>
  );
};
