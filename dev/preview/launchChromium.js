import { chromium } from 'playwright-core';

import { findCommand } from '../servers/checkPrerequisites.js';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the Chromium at CHROMIUM_PATH or on PATH, with a fake camera and microphone. */
export const launchChromium = (extraArguments = []) => {
  const executablePath = process.env.CHROMIUM_PATH ?? COMMAND_NAMES.map(findCommand).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');

  return chromium.launch({
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--font-render-hinting=none',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      ...extraArguments,
    ],
  });
};
