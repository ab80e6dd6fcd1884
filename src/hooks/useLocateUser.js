import { useDispatch, useSelector } from 'react-redux';

import { overridePosition, useGetPositionQuery } from '../database/facilities/positionApi.js';
import { areaChanged } from '../reducers/settings.js';
import { selectUserPosition } from '../selectors/settings.js';

/** Asks the device for its position. `selectPosition` returns the result, or the saved area. */
export const useLocateUser = () => {
  const dispatch = useDispatch();
  const savedPosition = useSelector(selectUserPosition);
  const { error, isFetching, refetch } = useGetPositionQuery(undefined, {
    refetchOnReconnect: false,
  });

  /** A saved area is kept, because the patient may be somewhere else only today. */
  const chooseArea = area => {
    dispatch(overridePosition(area));
    if (!savedPosition) dispatch(areaChanged(area));
  };

  return { error, isLocating: isFetching, locateDevice: () => refetch().unwrap(), chooseArea };
};
