import { LOGINS } from '../logins.js';
import { dispatchAction, openPreview, openRoute } from '../preview/openPreview.js';
import { listTextProblems } from './listTextProblems.js';

const RENDER_DELAY_MS = 250;

const waitUntilLoaded = async page => {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.waitForFunction(() => {
    const queries = Object.values(window.kushal.store.getState().api.queries);
    const skeletons = [...document.querySelectorAll('[role=progressbar][aria-label=Loading]')];
    return (
      queries.every(({ status }) => status !== 'pending') &&
      !skeletons.some(skeleton => skeleton.checkVisibility())
    );
  });
};

/** Makes the next screen find the server silent (loading) or refusing connections (error). */
const disconnectServer = async (page, state, ports) => {
  const serverPorts = [ports.firestore, ports.functions].map(String);
  await page.route(
    url => serverPorts.includes(url.port),
    route => state === 'error' && route.abort()
  );
  if (state === 'error') await page.evaluate(() => window.kushal.disableFirestore());
  await dispatchAction(page, 'api/resetApiState');
};

/**
 * The browser ignores the system's font scale, so this applies it to each text element. It uses a
 * style sheet, because React rewrites the inline line height when the language changes.
 */
const scaleText = fontScale => {
  const getMaximumScale = element => {
    let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    const props = fiber?.memoizedProps ?? { maxFontSizeMultiplier: fontScale };
    return props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  };
  const rules = [...document.querySelectorAll('div[dir=auto], h1, span, input, textarea')]
    .filter(element => !element.style.fontFamily.includes('Icons'))
    .map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = Math.min(fontScale, getMaximumScale(element));
      element.setAttribute('data-text-index', index);
      return `[data-text-index="${index}"] {
        font-size: ${parseFloat(fontSize) * scale}px !important;
        line-height: ${parseFloat(lineHeight) * scale}px !important;
      }`;
    });
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(rules.join(''));
  document.adoptedStyleSheets = [styleSheet];
};

const resetTextScale = () => {
  document.adoptedStyleSheets = [];
};

/** Writes one picture of `scenario` for each language. Returns the page's uncaught errors. */
export const captureScenario = async (
  scenario,
  { browser, services, ports, languages, width, fontScale, outputDirectory }
) => {
  const { route, params, state, login, isOnboarded, systemTime, setUp, prepare, beforeCapture } =
    scenario;
  const page = await openPreview(browser, {
    port: ports.preview,
    services,
    user: LOGINS[login],
    isOnboarded,
    systemTime,
    width,
    fontScale,
  });
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    const isNetworkLog = /Failed to load resource|@firebase/.test(message.text());
    if (message.type() === 'error' && !isNetworkLog) errors.push(message.text());
  });

  try {
    await page.evaluate(() => Promise.all([...document.fonts].map(font => font.load())));
    await waitUntilLoaded(page);
    await setUp?.(page, services);
    if (['loading', 'error'].includes(state)) await disconnectServer(page, state, ports);
    if (route) await openRoute(page, { name: route, params });
    if (state !== 'loading') await waitUntilLoaded(page);
    await prepare?.(page, services);
    if (state !== 'loading') await waitUntilLoaded(page);
    if (state === 'offline') await page.context().setOffline(true);

    for (const language of languages) {
      await dispatchAction(page, 'settings/languageChanged', language);
      await beforeCapture?.(page);
      await page.waitForTimeout(RENDER_DELAY_MS);
      await page.evaluate(() => document.fonts.ready);
      if (fontScale !== 1) await page.evaluate(scaleText, fontScale);
      const pictureName = `${scenario.page ?? route}.${state}.${language}`;
      await page.screenshot({ path: `${outputDirectory}/${pictureName}.png` });
      const textProblems = await page.evaluate(listTextProblems);
      if (textProblems.length > 0) console.warn(`${pictureName}: ${textProblems.join(', ')}`);
      if (fontScale !== 1) await page.evaluate(resetTextScale);
    }
  } catch (error) {
    errors.push(error.message);
  }
  await page.context().close();
  return errors;
};
