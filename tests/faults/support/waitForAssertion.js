import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const POLL_TIMEOUT_MS = 80000;

/** Like Testing Library's `waitFor`, for a test that renders nothing. */
export const waitForAssertion = async assert => {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  for (;;) {
    try {
      return await assert();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
};
