import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { refreshCartProducts } from '../../../actions/checkout.js';
import { selectIsOnline } from '../../../selectors/runtime.js';

/** Refreshes the cart's products whenever its page gains focus, and after a reconnection. */
export const useCartRefresh = () => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOnline = useSelector(selectIsOnline);
  const [error, setError] = useState();

  const refresh = useCallback(() => dispatch(refreshCartProducts()).then(setError), [dispatch]);

  useEffect(() => {
    if (isFocused) refresh();
  }, [refresh, isFocused, isOnline]);

  return { error, refresh };
};
