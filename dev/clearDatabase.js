import { getPorts, LOOPBACK_HOST } from './environment.js';

/** Deletes every document of `projectId` in the Firestore emulator. */
export const clearDatabase = async (projectId, ports = getPorts()) => {
  const url = `http://${LOOPBACK_HOST}:${ports.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Clearing ${projectId} failed with status ${response.status}`);
};
