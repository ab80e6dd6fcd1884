import { onSnapshot } from 'firebase/firestore';

import { listenWithBackoff } from './listenWithBackoff.js';

jest.mock('firebase/firestore', () => ({ onSnapshot: jest.fn() }));

const dropListener = () => {
  const [, , , handleError] = onSnapshot.mock.lastCall;
  handleError(new Error('The stream was closed'));
};

const emitEmptySnapshot = metadata => {
  const [, , handleSnapshot] = onSnapshot.mock.lastCall;
  handleSnapshot({ docs: [], empty: true, metadata });
};

/** Drops the listener, and returns the milliseconds until it subscribes again. */
const measureRetryDelay = () => {
  const startTime = jest.now();
  const subscriptionCount = onSnapshot.mock.calls.length;
  dropListener();
  jest.runOnlyPendingTimers();
  expect(onSnapshot).toHaveBeenCalledTimes(subscriptionCount + 1);
  return jest.now() - startTime;
};

let onData;
let stopListening;

beforeEach(() => {
  jest.useFakeTimers();
  // The jitter is at its minimum, which is half of the delay.
  jest.spyOn(Math, 'random').mockReturnValue(0);
  onSnapshot.mockReset().mockReturnValue(() => {});
  onData = jest.fn();
  stopListening = listenWithBackoff('query', { onData });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('doubles the delay before each new subscription, up to a maximum', () => {
  expect(Array.from({ length: 8 }, measureRetryDelay)).toEqual([
    500, 1000, 2000, 4000, 8000, 16000, 30000, 30000,
  ]);
});

test('resets the delay after a result from the server', () => {
  measureRetryDelay();

  emitEmptySnapshot({ fromCache: false });

  expect(measureRetryDelay()).toBe(500);
});

test('does not subscribe again after it is stopped', () => {
  dropListener();

  stopListening();
  jest.runOnlyPendingTimers();

  expect(onSnapshot).toHaveBeenCalledTimes(1);
});

test('does not deliver the empty result of an offline cache', () => {
  emitEmptySnapshot({ fromCache: true });

  expect(onData).not.toHaveBeenCalled();
});
