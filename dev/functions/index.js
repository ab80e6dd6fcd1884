import '../disableMetadataServer.js';

import { FUNCTIONS_REGION } from '@kushal/domain/common/deployment.js';
import { onRequest } from 'firebase-functions/v2/https';

import { createFunctions } from '../../functions/src/createFunctions.js';
import { createDevServerServices } from '../createDevServerServices.js';
import { getPorts } from '../environment.js';

// The emulator passes its own addresses to a worker, and the offset follows from one of them.
const firestorePort = Number(process.env.FIRESTORE_EMULATOR_HOST?.split(':').at(-1));
let services;

const getServices = () => {
  // firebase-functions uses the default app to verify tokens and to decode trigger snapshots.
  services ??= createDevServerServices({
    ports: getPorts(firestorePort - getPorts(0).firestore),
    appName: '[DEFAULT]',
  });
  return services;
};

if (firestorePort) getServices();

const { api, jobs, triggers } = createFunctions({ getServices });

/** The emulator does not fire schedules, so `npm run dev` requests this with `?name=`. */
const runJob = onRequest({ region: FUNCTIONS_REGION }, async (request, response) => {
  await jobs[request.query.name].run({});
  response.sendStatus(204);
});

export { api, runJob, triggers };
