import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { firstScreenPainted } from '../reducers/runtime.js';

/** Reports the launch's first paint, one frame after `isRendered` becomes true. */
export const useFirstPaintReport = isRendered => {
  const dispatch = useDispatch();

  useEffect(() => {
    if (!isRendered) return undefined;
    const frameId = requestAnimationFrame(() => dispatch(firstScreenPainted()));
    return () => cancelAnimationFrame(frameId);
  }, [dispatch, isRendered]);
};
