import { parseOrderSearch } from '@kushal/domain/orders/orderNumbers.js';
import { isOpen } from '@kushal/domain/orders/orderState.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { dispatchApi, QUEUE_NAMES } from '../../database/orders/dispatchApi.js';
import { usePagedLiveQuery } from '../../hooks/usePagedLiveQuery.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Notice } from '../../widgets/Notice.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { SearchField } from '../../widgets/SearchField.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { DispatchCard } from './dispatch/DispatchCard.js';
import { QueueChips } from './dispatch/QueueChips.js';
import { SortChip } from '../../widgets/SortChip.js';

const SORT_ORDERS = ['oldest', 'newest'];

/** Work is listed oldest first, and finished orders newest first. */
const getDefaultSortOrder = queueName => (isOpen({ status: queueName }) ? 'oldest' : 'newest');

const renderOrder = ({ item }) => <DispatchCard order={item} />;

/** The operator's live orders, by queue or by a search for an order number or a phone. */
export const DispatchBoardPage = () => {
  const { t } = useTranslation('orders');
  const [queueName, setQueueName] = useState(QUEUE_NAMES[0]);
  const [sortOrder, setSortOrder] = useState(getDefaultSortOrder(queueName));
  const [searchText, setSearchText] = useState('');
  const search = parseOrderSearch(searchText);
  const isSearchIncomplete = searchText.trim() !== '' && !search;
  const query = usePagedLiveQuery(
    dispatchApi.endpoints.watchDispatchOrders,
    search ? { search } : { queueName, sortOrder }
  );

  const selectQueue = name => {
    setSearchText('');
    setQueueName(name);
    setSortOrder(getDefaultSortOrder(name));
  };

  const toolbar = (
    <>
      <SearchField
        placeholder={t('board.search')}
        inputMode="tel"
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueueChips selectedName={searchText ? null : queueName} onSelect={selectQueue} />
    </>
  );

  const sortChip = !search && query.currentData?.length !== 0 && (
    <SortChip values={SORT_ORDERS} selectedValue={sortOrder} onSelect={setSortOrder} />
  );

  const emptyState = search ? (
    <EmptyState
      pictogram="search"
      title={t('board.noMatchTitle')}
      message={t('board.searchMessage')}
    />
  ) : (
    <EmptyState
      pictogram="parcel"
      title={t('board.emptyTitle')}
      message={t('board.emptyMessage')}
    />
  );

  return (
    <Page title={t('board.title')} toolbar={toolbar} isScrollable={isSearchIncomplete}>
      {isSearchIncomplete ? (
        <Notice
          icon="magnify"
          title={t('board.incompleteSearchTitle')}
          message={t('board.searchMessage')}
        />
      ) : (
        <PagedList
          query={query}
          header={sortChip}
          renderItem={renderOrder}
          emptyState={emptyState}
          skeleton={<Skeleton leading="none" hasFooter />}
        />
      )}
    </Page>
  );
};
