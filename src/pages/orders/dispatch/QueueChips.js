import { useTranslation } from 'react-i18next';

import {
  MAX_QUEUE_COUNT,
  QUEUE_NAMES,
  useGetQueueCountsQuery,
  useWatchLastChangedOrderQuery,
} from '../../../database/orders/dispatchApi.js';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue.js';
import { Chip } from '../../../widgets/Chip.js';
import { ChipRow } from '../../../widgets/ChipRow.js';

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

  return (
    <ChipRow>
      {QUEUE_NAMES.map(name => {
        const title = t(name === 'payments' ? 'board.payments' : `statuses.${name}`);
        return (
          <Chip
            key={name}
            label={counts ? `${title} · ${formatCount(counts[name])}` : title}
            isSelected={name === selectedName}
            onPress={() => onSelect(name)}
          />
        );
      })}
    </ChipRow>
  );
};
