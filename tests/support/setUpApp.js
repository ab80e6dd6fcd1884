import 'react-native-gesture-handler/jestSetup.js';

import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { Platform } from 'react-native';
import { version } from 'react-native/package.json';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// The preset reports version 1000.0.0, which makes libraries choose deprecated APIs.
const [major, minor, patch] = version.split('.').map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// Pages wait for the emulators, where a function's first call starts a worker process.
configure({ asyncUtilTimeout: 30000 });

// Jest's first transform of a module can block for longer than an emulator keeps an idle socket
// open, and the next request would then fail on that socket.
const fetchWithKeepAlive = global.fetch;
global.fetch = (url, options) =>
  fetchWithKeepAlive(url, { ...options, headers: { ...options?.headers, Connection: 'close' } });

// Firestore logs each refusal and lost connection, which tests cause on purpose.
setLogLevel('silent');

// Listeners update the screen whenever an emulator responds, which no test can wrap in act().
const logError = console.error;
console.error = (message, ...values) => {
  if (!String(message).includes('not wrapped in act')) logError(message, ...values);
};
