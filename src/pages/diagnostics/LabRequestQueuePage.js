import { isOpenRequest, LAB_REQUEST_STATUSES } from '@kushal/domain/diagnostics/labRequestRules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { labRequestsApi } from '../../database/diagnostics/labRequestsApi.js';
import { usePagedLiveQuery } from '../../hooks/usePagedLiveQuery.js';
import { DIAGNOSTIC_ROUTES } from '../../routes/diagnostics.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { FilterChips } from '../../widgets/FilterChips.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { LabRequestCard } from './LabRequestCard.js';
import { SortChip } from '../../widgets/SortChip.js';

const SORT_ORDERS = ['earliestVisit', 'latestVisit'];

const getDefaultSortOrder = status => (isOpenRequest({ status }) ? 'earliestVisit' : 'latestVisit');

const renderRequest = ({ item }) => (
  <LabRequestCard request={item} routeName={DIAGNOSTIC_ROUTES.OPERATOR_LAB_REQUEST} />
);

export const LabRequestQueuePage = () => {
  const { t } = useTranslation('diagnostics');
  const [status, setStatus] = useState('requested');
  const [sortOrder, setSortOrder] = useState(getDefaultSortOrder(status));
  const requestsQuery = usePagedLiveQuery(labRequestsApi.endpoints.watchLabRequestQueue, {
    status,
    sortOrder,
  });

  const selectStatus = nextStatus => {
    setStatus(nextStatus);
    setSortOrder(getDefaultSortOrder(nextStatus));
  };

  const sortChip = requestsQuery.currentData?.length !== 0 && (
    <SortChip values={SORT_ORDERS} selectedValue={sortOrder} onSelect={setSortOrder} />
  );

  return (
    <Page
      title={t('queue.title')}
      isScrollable={false}
      toolbar={
        <FilterChips
          values={LAB_REQUEST_STATUSES}
          selectedValue={status}
          getLabel={option => t(`queue.statuses.${option}`)}
          onSelect={selectStatus}
        />
      }
    >
      <PagedList
        query={requestsQuery}
        header={sortChip}
        renderItem={renderRequest}
        skeleton={<Skeleton leading="none" hasFooter />}
        emptyState={
          <EmptyState
            pictogram="checklist"
            title={t('queue.emptyTitle')}
            message={t('queue.emptyMessage')}
          />
        }
      />
    </Page>
  );
};
