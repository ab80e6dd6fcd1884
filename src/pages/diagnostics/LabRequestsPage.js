import { useTranslation } from 'react-i18next';

import { labRequestsApi } from '../../database/diagnostics/labRequestsApi.js';
import { usePagedLiveQuery } from '../../hooks/usePagedLiveQuery.js';
import { DIAGNOSTIC_ROUTES } from '../../routes/diagnostics.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { LabRequestCard } from './LabRequestCard.js';

const renderRequest = ({ item }) => (
  <LabRequestCard request={item} routeName={DIAGNOSTIC_ROUTES.LAB_REQUEST} />
);

export const LabRequestsPage = ({ navigation }) => {
  const { t } = useTranslation('diagnostics');
  const requestsQuery = usePagedLiveQuery(labRequestsApi.endpoints.watchOwnLabRequests);

  return (
    <Page title={t('requests.title')} isScrollable={false}>
      <PagedList
        query={requestsQuery}
        renderItem={renderRequest}
        skeleton={<Skeleton leading="none" hasFooter />}
        emptyState={
          <EmptyState
            pictogram="labFlask"
            title={t('requests.emptyTitle')}
            message={t('requests.emptyMessage')}
            actionLabel={t('requests.findTest')}
            onAction={() =>
              navigation.navigate(DIAGNOSTIC_ROUTES.DIAGNOSTICS, undefined, { pop: true })
            }
          />
        }
      />
    </Page>
  );
};
