import { useTranslation } from 'react-i18next';

import {
  MAX_QUEUE_COUNT,
  QUEUE_NAMES,
  useGetQueueCountsQuery,
  useWatchLastChangedOrderQuery,
} from '../../../database/orders/dispatchApi.js';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue.js';
import { FilterChips } from '../../../widgets/FilterChips.js';

/** A burst of orders causes one recount. */
const RECOUNT_DELAY_MS = 500;

const useQueueCounts = () => {
  const { currentData: changedOrders } = useWatchLastChangedOrderQuery();
  const changeKey = changedOrders?.map(({ id, revision }) => `${id}/${revision}`).join();
  const debouncedKey = useDebouncedValue(changeKey, RECOUNT_DELAY_MS);
  return useGetQueueCountsQuery(debouncedKey, { skip: debouncedKey === undefined }).data;
};

const formatCount = count => (count < MAX_QUEUE_COUNT ? count : `${MAX_QUEUE_COUNT - 1}+`);

/** Selects a queue of the board, and shows each queue's live count. */
export const QueueChips = ({ selectedName, onSelect }) => {
  const { t } = useTranslation('orders');
  const counts = useQueueCounts();

  const getLabel = name => {
    const title = t(name === 'payments' ? 'board.payments' : `statuses.${name}`);
    return counts ? `${title} · ${formatCount(counts[name])}` : title;
  };

  return (
    <FilterChips
      values={QUEUE_NAMES}
      selectedValue={selectedName}
      getLabel={getLabel}
      onSelect={onSelect}
    />
  );
};
