import { createDevServerServices } from '../../dev/createDevServerServices.js';
import { getPorts } from '../../dev/environment.js';
import { launchChromium } from '../../dev/preview/launchChromium.js';
import { openPreview } from '../../dev/preview/openPreview.js';
import { startPreview } from '../../dev/preview/startPreview.js';
import { createServerDriver } from './createServerDriver.js';

/**
 * Serves the preview for one test file. `openApp(user, options)` resolves to a page from
 * `openPreview`, which closes after its test.
 */
export const setUpPreview = ({ chromiumArguments } = {}) => {
  const server = createServerDriver(createDevServerServices());
  const port = getPorts().preview;
  let stopPreview;
  let browser;

  beforeAll(async () => {
    stopPreview = await startPreview({ port });
    browser = await launchChromium(chromiumArguments);
  });

  afterEach(() => Promise.all(browser.contexts().map(context => context.close())));

  afterAll(() =>
    Promise.all([browser?.close(), stopPreview?.(), server.services.firestore.terminate()])
  );

  return {
    server,
    openApp: (user, options) =>
      openPreview(browser, { port, services: server.services, user, ...options }),
  };
};

/** Clicks the first visible button for each of `names`, in order. A string matches exactly. */
export const clickButtons = async (page, ...names) => {
  for (const name of names) await page.getByRole('button', { name, exact: true }).first().click();
};
