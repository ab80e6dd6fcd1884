import { setTimeout as sleep } from 'node:timers/promises';

import { selectOutboxEntries, selectPendingEntries } from '../../../src/selectors/outbox.js';
import { toAppError } from '../../../src/utilities/toAppError.js';
import { createRandom } from '../../support/createRandom.js';
import {
  assertDeviceDocuments,
  assertRecordFiles,
  assertServerDocuments,
  assertStock,
  readServerDocuments,
  subscribeToLists,
} from './assertAgreement.js';
import { createPatientFixture } from './createPatientFixture.js';
import { createExpectedState, OPERATION_BUILDERS } from './operations.js';
import { LONG_TIMEOUTS } from './setUpDevices.js';
import { waitForAssertion } from './waitForAssertion.js';
import { startFaultProxy } from './startFaultProxy.js';

const SHORT_TIMEOUTS = { readMs: 2000, callMs: 2000 };
const BEYOND_TIMEOUT_MS = 2500;
const MAX_DELAY_MS = 200;
const RESTART_PROBABILITY = 0.12;
const FAULTY_ATTEMPT_COUNT = 3;

/** The reasons for which a page offers a retry. Any other refusal fails the session. */
const RETRYABLE_REASONS = ['unreachable', 'upload_failed'];

/** The probability of each fault for one HTTP body or gRPC data frame. */
const FAULT_PROBABILITIES = {
  auth: { drop: 0.15, delay: 0.2 },
  functions: { drop: 0.15, delay: 0.2, duplicate: 0.3 },
  write: { drop: 0.06, delay: 0.1 },
  listen: { drop: 0.02, delay: 0.05 },
};
const TIMEOUT_PROBABILITY = 0.08;

/** The frames in the middle of a large write are exempt, or no 512 KB chunk would ever arrive. */
const MAX_FAULTY_FRAME_BYTES = 4096;

const drawFault = (random, { channel, direction, bytes }) => {
  if (channel === 'write' && bytes.length > MAX_FAULTY_FRAME_BYTES) return null;
  const type = Object.entries(FAULT_PROBABILITIES[channel]).find(
    ([, probability]) => random.drawFraction() < probability
  )?.[0];
  if (!type || (type === 'duplicate' && direction === 'response')) return null;
  const exceedsTimeout = random.drawFraction() < TIMEOUT_PROBABILITY;
  return {
    type,
    delayMs: exceedsTimeout ? BEYOND_TIMEOUT_MS : random.drawInteger(0, MAX_DELAY_MS),
  };
};

/**
 * Runs `operationCount` operations of one patient through the fault proxy, then asserts that the
 * server and the device hold what was acknowledged. Resolves to counts by kind of event.
 *
 * `seed` fixes the operations, the restarts and the sequence of faults. Which message a fault meets
 * also depends on timing, and the assertions hold for every interleaving.
 */
export const runSession = async ({ server, installApp, launchApp }, { seed, operationCount }) => {
  const random = createRandom(seed);
  const faultRandom = createRandom(`${seed}/faults`);
  const fixture = await createPatientFixture(server);
  const expected = createExpectedState();
  const timeouts = { ...LONG_TIMEOUTS };
  const counts = {};
  let hasFaults = false;

  const countEvent = name => {
    counts[name] = (counts[name] ?? 0) + 1;
  };
  const setFaults = isEnabled => {
    hasFaults = isEnabled;
    Object.assign(timeouts, isEnabled ? SHORT_TIMEOUTS : LONG_TIMEOUTS);
  };
  const chooseFault = message => {
    const fault = hasFaults ? drawFault(faultRandom, message) : null;
    if (fault) countEvent(`${fault.type} ${message.channel} ${message.direction}`);
    return fault;
  };

  let app = await installApp({
    user: fixture.user,
    proxy: await startFaultProxy(chooseFault),
    timeouts,
  });
  const { device } = app;
  subscribeToLists(app.store, fixture);

  const restartApp = async () => {
    countEvent('restart');
    await app.kill();
    app = await launchApp({ device, proxy: await startFaultProxy(chooseFault), timeouts });
    subscribeToLists(app.store, fixture);
  };

  /** Retries as a user does. The last attempt has no faults, so a slow machine also finishes. */
  const runWithRetries = async (operation, attemptIndex = 0) => {
    setFaults(attemptIndex < FAULTY_ATTEMPT_COUNT);
    try {
      return await operation.run(app);
    } catch (error) {
      if (!hasFaults || !RETRYABLE_REASONS.includes(toAppError(error).reason)) {
        throw new Error(`${operation.label} failed: ${toAppError(error).reason}`, { cause: error });
      }
      countEvent('retry');
      return runWithRetries(operation, attemptIndex + 1);
    }
  };

  const runOperation = async operation => {
    const restartDelayMs =
      random.drawFraction() < RESTART_PROBABILITY ? random.drawInteger(0, MAX_DELAY_MS) : null;
    if (restartDelayMs !== null && operation.isRequest) {
      // The app is killed with the request in flight, and its user sees no result.
      const attempt = operation.run(app).then(
        result => ({ result }),
        () => null
      );
      const success = await Promise.race([attempt, sleep(restartDelayMs, null)]);
      if (success) await operation.acknowledge(success.result, app);
      await restartApp();
      if (success || operation.isAbandonedByRestart) return;
    }
    await operation.acknowledge(await runWithRetries(operation), app);
    if (restartDelayMs !== null && !operation.isRequest) await restartApp();
  };

  for (let index = 0; index < operationCount;) {
    const name = random.drawItem(Object.keys(OPERATION_BUILDERS));
    const label = `${name} ${index}`;
    const operation = OPERATION_BUILDERS[name]({ fixture, expected, random, label });
    if (operation) {
      countEvent(name);
      await runOperation({ ...operation, label });
      index += 1;
    }
  }

  setFaults(false);
  await waitForAssertion(() => expect(selectPendingEntries(app.store.getState())).toEqual([]));
  expect(selectOutboxEntries(app.store.getState())).toEqual([]);
  const documents = await readServerDocuments(server, fixture);
  assertServerDocuments(documents, expected);
  await assertStock(server, fixture, expected);
  await waitForAssertion(() => assertDeviceDocuments(app.store.getState(), fixture, documents));
  await assertRecordFiles(app.services.mediaStore, documents.records, expected);
  expect(device.crashReporter.reportError).not.toHaveBeenCalled();
  return counts;
};
