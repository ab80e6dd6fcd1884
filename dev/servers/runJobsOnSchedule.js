import { FUNCTIONS_REGION } from '@kushal/domain/common/deployment.js';
import { MINUTE_MS } from '@kushal/domain/common/time.js';

import { JOBS } from '../../functions/src/areas.js';
import { LOOPBACK_HOST, PROJECT_ID } from '../environment.js';

/** Runs each scheduled job now and then at its interval. Returns a function that stops them. */
export const runJobsOnSchedule = ports => {
  const url = `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/runJob`;
  // Jobs run one at a time, because the emulator starts a process for each concurrent request.
  let previousRun = Promise.resolve();

  const runJob = async name => {
    const response = await fetch(`${url}?name=${name}`);
    if (!response.ok) throw new Error(`status ${response.status}`);
  };
  const queueJob = name => {
    previousRun = previousRun
      .then(() => runJob(name))
      .catch(error => console.error(`Job ${name} failed: ${error.message}`));
  };

  const timers = Object.entries(JOBS).map(([name, { intervalMinutes }]) => {
    queueJob(name);
    return setInterval(() => queueJob(name), intervalMinutes * MINUTE_MS);
  });
  return () => timers.forEach(clearInterval);
};
