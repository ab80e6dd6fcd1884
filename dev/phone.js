import { DEV_SERVER_HOST } from '@env';

import { registerPhoneApp } from '../src/services/registerPhoneApp.js';
import { DEV_APP_CONFIG, getPorts, LOOPBACK_HOST } from './environment.js';
import { consoleCrashReporter } from './standIns/consoleCrashReporter.js';

registerPhoneApp({
  config: DEV_APP_CONFIG,
  crashReporter: consoleCrashReporter,
  emulators: { host: DEV_SERVER_HOST || LOOPBACK_HOST, ports: getPorts(0) },
});
