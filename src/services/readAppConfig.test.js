import { readAppConfig } from './readAppConfig.js';

test('maps the settings to the Firebase configuration', () => {
  const config = readAppConfig({
    FIREBASE_PROJECT_ID: 'project',
    FIREBASE_API_KEY: 'key',
    FIREBASE_APP_ID: 'app',
  });

  expect(config.firebase).toEqual({ projectId: 'project', apiKey: 'key', appId: 'app' });
});

test('names each missing setting', () => {
  const settings = {
    FIREBASE_PROJECT_ID: 'project',
    FIREBASE_API_KEY: '',
    SUPPORT_PHONE: undefined,
  };

  expect(() => readAppConfig(settings)).toThrow('FIREBASE_API_KEY, SUPPORT_PHONE');
});
