import { useSelector } from 'react-redux';

import { useWatchOrdersQuery } from '../../database/orders/ordersApi.js';
import { selectAuthenticatedUserId } from '../../selectors/session.js';

/** Returns the user's newest order. It is undefined for a guest, while loading, and with none. */
export const useLastOrder = () => {
  const userId = useSelector(selectAuthenticatedUserId);
  const options = { skip: !userId, refetchOnMountOrArgChange: false };
  return useWatchOrdersQuery({ itemLimit: 1 }, options).currentData?.[0];
};
