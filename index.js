import {
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  GRIEVANCE_EMAIL,
  SUPPORT_PHONE,
} from '@env';

import { readAppConfig } from './src/services/readAppConfig.js';
import { registerPhoneApp } from './src/services/registerPhoneApp.js';
import { startCrashReporter } from './src/services/startCrashReporter.js';

const crashReporter = startCrashReporter();
const config = readAppConfig({
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  GRIEVANCE_EMAIL,
  SUPPORT_PHONE,
});

registerPhoneApp({ config, crashReporter });
