export const PROJECT_ID = 'demo-kushal';

export const LOOPBACK_HOST = '127.0.0.1';

const BASE_PORTS = {
  preview: 9400,
  auth: 9401,
  firestore: 9402,
  functions: 9403,
  smtp: 9404,
  mailbox: 9405,
  hub: 9406,
  logging: 9407,
  firestoreWebsocket: 9408,
  eventarc: 9409,
  tasks: 9410,
  metro: 8081,
};

/** Returns the local servers' ports. A multiple of 20 as `offset` gives a disjoint set. */
export const getPorts = (offset = Number(process.env.KUSHAL_PORT_OFFSET ?? 0)) =>
  Object.fromEntries(Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset]));

/** The app's settings in every dev entry point. The contact details are fictional. */
export const DEV_APP_CONFIG = {
  firebase: { projectId: PROJECT_ID, apiKey: 'demo-api-key', appId: 'demo-app-id' },
  supportPhone: '+913300000000',
  grievanceEmail: 'grievance@kushal.example',
};
