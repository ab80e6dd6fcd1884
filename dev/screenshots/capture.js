import '../disableMetadataServer.js';

import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { LANGUAGES } from '@kushal/domain/common/languages.js';

import { createDevServerServices } from '../createDevServerServices.js';
import { getPorts } from '../environment.js';
import { launchChromium } from '../preview/launchChromium.js';
import { startPreview } from '../preview/startPreview.js';
import { runWithBackend } from '../servers/runWithBackend.js';
import { captureScenario } from './captureScenario.js';
import { SCENARIOS_BY_AREA } from './scenarioTable.js';

const { values: options } = parseArgs({
  options: {
    // A regular expression, matched against `<area>/<page>.<state>`.
    match: { type: 'string', default: '' },
    languages: { type: 'string', default: LANGUAGES.join() },
    width: { type: 'string', default: '360' },
    'font-scale': { type: 'string', default: '1' },
    concurrency: { type: 'string', default: '2' },
    output: { type: 'string', default: 'build/screenshots' },
    // Uses the running `npm run emulators` instead of starting fresh ones.
    attach: { type: 'boolean', default: false },
  },
});

const queue = Object.entries(SCENARIOS_BY_AREA)
  .flatMap(([area, scenarios]) =>
    scenarios.map(scenario => ({
      ...scenario,
      id: `${area}/${scenario.page ?? scenario.route}.${scenario.state}`,
    }))
  )
  .filter(({ id }) => new RegExp(options.match).test(id));

const captureQueue = async (ports, services) => {
  mkdirSync(options.output, { recursive: true });
  const stopPreview = await startPreview({ port: ports.preview });
  const browser = await launchChromium();
  const settings = {
    browser,
    services,
    ports,
    languages: options.languages.split(','),
    width: Number(options.width),
    fontScale: Number(options['font-scale']),
    outputDirectory: options.output,
  };
  const scenarioCount = queue.length;
  let failureCount = 0;

  const runWorker = async () => {
    while (queue.length > 0) {
      const scenario = queue.shift();
      const errors = await captureScenario(scenario, settings);
      if (errors.length > 0) {
        failureCount += 1;
        console.error(`${scenario.id}: ${errors[0].slice(0, 600)}`);
      }
    }
  };
  await Promise.all(Array.from({ length: Number(options.concurrency) }, runWorker));
  await Promise.all([browser.close(), stopPreview()]);

  console.log(`Captured ${scenarioCount} scenarios in ${options.output}; ${failureCount} failed.`);
  return failureCount === 0 ? 0 : 1;
};

if (options.attach) {
  process.exit(await captureQueue(getPorts(), createDevServerServices()));
} else {
  const { metro, ...ports } = getPorts(Number(process.env.KUSHAL_PORT_OFFSET ?? 0) + 40);
  await runWithBackend({ ports }, ({ services }) => captureQueue(ports, services));
}
