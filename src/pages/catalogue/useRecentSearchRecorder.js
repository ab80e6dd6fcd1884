import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';

import { searchUsed } from '../../reducers/catalogue.js';

/**
 * Records `text` as a recent search when its results are left: for a product, the cart, the
 * previous page or an emptied field. The prefixes typed on the way are not recorded. Null records
 * nothing.
 */
export const useRecentSearchRecorder = text => {
  const dispatch = useDispatch();
  const textRef = useRef(text);

  useEffect(() => {
    textRef.current = text;
  }, [text]);

  useFocusEffect(
    useCallback(
      () => () => {
        if (textRef.current) dispatch(searchUsed(textRef.current));
      },
      [dispatch]
    )
  );
};
