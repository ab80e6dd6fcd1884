import { configureStore } from '@reduxjs/toolkit';
import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { runtimeReducer } from '../reducers/runtime.js';
import { sessionReducer } from '../reducers/session.js';
import { useQueryStatus } from './useQueryStatus.js';

const UNREACHABLE = { reason: 'unreachable' };

const getQueryStatus = query => {
  const store = configureStore({ reducer: { runtime: runtimeReducer, session: sessionReducer } });
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  return renderHook(() => useQueryStatus(query), { wrapper }).result.current;
};

test('reports a missing document as not found', () => {
  expect(getQueryStatus({ currentData: null })).toEqual({
    status: 'error',
    error: { reason: 'not_found' },
  });
});

test('reports the failed refresh of a missing document as an error', () => {
  expect(getQueryStatus({ currentData: null, error: UNREACHABLE })).toEqual({
    status: 'error',
    error: UNREACHABLE,
  });
});

test('keeps cached data, with its time, after a failed refresh', () => {
  expect(getQueryStatus({ currentData: [], error: UNREACHABLE, fulfilledTimeStamp: 5 })).toEqual({
    status: 'ready',
    staleSince: 5,
  });
});
