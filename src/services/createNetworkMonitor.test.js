import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './createNetworkMonitor.js';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(onChange => onChange({ isConnected }));

  createNetworkMonitor().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
