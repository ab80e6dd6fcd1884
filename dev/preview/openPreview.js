import { findPinCodeArea } from '@kushal/domain/account/pinCodes.js';

import { LOOPBACK_HOST } from '../environment.js';

const WAIT_TIMEOUT_MS = 60000;

export const dispatchAction = (page, type, payload) =>
  page.evaluate(
    action => {
      window.kushal.store.dispatch(action);
    },
    { type, payload }
  );

/** Opens the screen `{ name, params }`. */
export const openRoute = (page, route) => dispatchAction(page, 'runtime/routeRequested', route);

/** Signs `user` (`{ id, role }`) in with a token from `services.auth`. */
export const signInUser = async (page, { id, role }, services) => {
  const token = await services.auth.createCustomToken(id, { role });
  await page.evaluate(async customToken => {
    await window.kushal.signIn(customToken);
  }, token);
  await page.waitForFunction(() => window.kushal.store.getState().session.user);
};

/**
 * Opens the preview on `port` in a new phone-sized browser context, and returns its page.
 * `user` (`{ id, role }`) is signed in with a token from `services.auth`. The page's clock starts
 * at the instant `systemTime`, if given.
 */
export const openPreview = async (
  browser,
  { port, services, user, isOnboarded = true, width = 360, fontScale = 1, systemTime }
) => {
  const context = await browser.newContext({
    viewport: { width, height: 780 },
    deviceScaleFactor: 1.5,
    reducedMotion: 'reduce',
    timezoneId: 'Asia/Kolkata',
  });
  context.setDefaultTimeout(WAIT_TIMEOUT_MS);
  if (systemTime) await context.clock.setSystemTime(systemTime);
  const page = await context.newPage();
  await page.goto(`http://${LOOPBACK_HOST}:${port}/`);
  await page.evaluate(() => window.kushal.rehydration);
  await page.evaluate(scale => window.kushal.setFontScale(scale), fontScale);

  if (user) await signInUser(page, user, services);
  if (isOnboarded) {
    await dispatchAction(page, 'settings/areaChanged', findPinCodeArea('700019'));
    await dispatchAction(page, 'settings/onboardingCompleted');
  }
  return page;
};
