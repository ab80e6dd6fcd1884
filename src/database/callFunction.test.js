import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { createFirebaseServices } from '../services/createFirebaseServices.js';
import { callFunction } from './callFunction.js';

/** Like React Native's `URL`, it does not throw for text that is not a URL. */
function LenientUrl() {
  return { origin: '', pathname: '/' };
}

afterEach(() => jest.restoreAllMocks());

test("calls the deployed region's function where URL accepts any text", async () => {
  jest.spyOn(global, 'URL').mockImplementation(LenientUrl);
  jest.spyOn(global, 'fetch').mockResolvedValue({ status: 200, json: async () => ({ data: {} }) });
  const services = createFirebaseServices({
    firebaseConfig: { projectId: 'demo-kushal', apiKey: 'demo-api-key' },
    persistence: inMemoryPersistence,
  });

  await callFunction({ name: 'getSignInOptions' }, services);
  await deleteApp(services.auth.app);

  expect(fetch).toHaveBeenCalledWith(
    'https://asia-south1-demo-kushal.cloudfunctions.net/api',
    expect.anything()
  );
});
