import { getPorts } from './environment.js';
import { runWithBackend } from './servers/runWithBackend.js';

const { metro, preview, ...ports } = getPorts();

await runWithBackend({ ports }, () => {
  console.log('The emulators are ready with fresh sample data. Ctrl-C stops them.');
  return new Promise(() => {});
});
