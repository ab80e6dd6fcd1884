import 'react-native-gesture-handler/jestSetup.js';

import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// Pages wait for the emulators, where a function's first call starts a worker process.
configure({ asyncUtilTimeout: 30000 });
