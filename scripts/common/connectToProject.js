import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/** The project and the Firestore address that `npm run dev` serves. */
export const LOCAL_PROJECT_ID = 'demo-kushal';
export const LOCAL_FIRESTORE_HOST = '127.0.0.1:9402';

const PROBE_TIMEOUT_MS = 5000;

/** The SDK retries an unreachable emulator for minutes, so its address is probed first. */
const assertEmulatorRuns = async host => {
  try {
    await fetch(`http://${host}/`, { signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) });
  } catch {
    throw new Error(
      `No Firestore emulator answers at ${host}. Start "npm run dev", or pass --project ID.`
    );
  }
};

/**
 * Returns `{ app, firestore, clock, description }` for an operator's command. A real project is
 * reached only when `projectId` names it, with Application Default Credentials. A "demo-" project
 * is always an emulator's, at FIRESTORE_EMULATOR_HOST or else at the address of `npm run dev`.
 */
export const connectToProject = async (projectId = LOCAL_PROJECT_ID) => {
  // The commands run on a workstation, which has no cloud metadata server.
  process.env.METADATA_SERVER_DETECTION ??= 'none';
  if (projectId.startsWith('demo-')) process.env.FIRESTORE_EMULATOR_HOST ??= LOCAL_FIRESTORE_HOST;
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  if (emulatorHost) await assertEmulatorRuns(emulatorHost);

  const app = initializeApp({ projectId });
  const description = emulatorHost
    ? `the emulator at ${emulatorHost} (${projectId})`
    : `the Firebase project ${projectId}`;
  return { app, firestore: getFirestore(app), clock: Date, description };
};
