import { createDevServerServices } from '../createDevServerServices.js';
import { seedDatabase } from '../seed/seedDatabase.js';
import { checkPrerequisites } from './checkPrerequisites.js';
import { startEmulators } from './startEmulators.js';
import { startMailServer } from './startMailServer.js';

/**
 * Starts the mail server and the seeded emulators, then calls
 * `run({ services, addCleanup, restartEmulators })`. Stops everything and exits when `run` settles
 * or on SIGINT, SIGTERM or SIGHUP. The exit code is the result of `run`. An error is printed as one
 * line.
 */
export const runWithBackend = async ({ ports, dataDirectory, onMessage }, run) => {
  const cleanups = [];
  const addCleanup = cleanup => cleanups.unshift(cleanup);

  const interrupted = new Promise(resolve => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal => process.on(signal, () => resolve(130)));
  });

  const startAndRun = async () => {
    await checkPrerequisites(ports);
    console.log('Starting the Firebase emulators…');
    addCleanup(await startMailServer({ ports, onMessage }));
    let emulators;
    addCleanup(() => emulators?.stop());
    const services = createDevServerServices({ ports });

    const restartEmulators = async () => {
      await emulators?.stop();
      emulators = await startEmulators({ ports, dataDirectory });
      await emulators.ready;
      await seedDatabase(services);
    };
    await restartEmulators();
    return run({ services, addCleanup, restartEmulators });
  };

  const exitCode = await Promise.race([startAndRun(), interrupted]).catch(error => {
    console.error(error.message);
    return 1;
  });
  for (const cleanup of cleanups) await cleanup();
  process.exit(exitCode ?? 0);
};
