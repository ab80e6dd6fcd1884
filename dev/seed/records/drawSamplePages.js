// Redraws the seed's pages from samplePages.html: node dev/seed/records/drawSamplePages.js
import { launchChromium } from '../../preview/launchChromium.js';
import { SAMPLE_PAGE_PATHS } from './samplePages.js';

const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: 794, height: 1100 } });

for (const [pageName, path] of Object.entries(SAMPLE_PAGE_PATHS)) {
  await page.goto(new URL(`samplePages.html#${pageName}`, import.meta.url).href);
  await page.evaluate(() => document.fonts.ready);
  if (path.endsWith('.pdf')) await page.pdf({ path, format: 'A4' });
  else await page.screenshot({ path, quality: 70 });
}
await browser.close();
