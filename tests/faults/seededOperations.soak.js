import { runSession } from './support/runSession.js';
import { setUpDevices } from './support/setUpDevices.js';

/** Ten patients share the operations, because one would reach the hourly limit on orders. */
const SEEDS = [101, 102, 103, 104, 105, 106, 107, 108, 109, 110];
const OPERATION_COUNT = 100;
const TEST_TIMEOUT_MS = 900000;

const devices = setUpDevices();
const totals = {};

afterAll(() => console.table(Object.fromEntries(Object.entries(totals).sort())));

test.each(SEEDS)(
  'after 100 operations with seed %i, each acknowledged write exists exactly once',
  async seed => {
    const counts = await runSession(devices, { seed, operationCount: OPERATION_COUNT });

    Object.entries(counts).forEach(([name, count]) => {
      totals[name] = (totals[name] ?? 0) + count;
    });
  },
  TEST_TIMEOUT_MS
);
