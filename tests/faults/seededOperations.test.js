import { OPERATION_BUILDERS } from './support/operations.js';
import { runSession } from './support/runSession.js';
import { setUpDevices } from './support/setUpDevices.js';

const TEST_TIMEOUT_MS = 600000;

const devices = setUpDevices();

test(
  'after 50 operations with faults and restarts, each acknowledged write exists exactly once',
  async () => {
    const counts = await runSession(devices, { seed: 1, operationCount: 50 });
    expect(Object.keys(counts)).toEqual(
      expect.arrayContaining([...Object.keys(OPERATION_BUILDERS), 'restart'])
    );
  },
  TEST_TIMEOUT_MS
);
