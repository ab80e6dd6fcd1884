import { copyFileSync, mkdirSync } from 'node:fs';

import { context } from 'esbuild';

import { LOOPBACK_HOST } from '../environment.js';

/** Builds the browser preview and serves it on `port`. Returns a function that stops it. */
export const startPreview = async ({ port, isWatching = false }) => {
  const outputDirectory = `build/preview/${port}`;
  mkdirSync(outputDirectory, { recursive: true });
  copyFileSync('dev/preview/index.html', `${outputDirectory}/index.html`);

  const builder = await context({
    entryPoints: { browser: 'dev/browser.js', styles: 'dev/preview/styles.css' },
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    jsx: 'automatic',
    sourcemap: isWatching,
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.js', '.json'],
    loader: { '.js': 'jsx', '.png': 'dataurl', '.ttf': 'file' },
    define: { __DEV__: 'true', global: 'window', 'process.env.JEST_WORKER_ID': 'undefined' },
    logLevel: 'error',
  });
  await builder.rebuild();
  if (isWatching) await builder.watch();

  // A separate context serves the files, because a serving context rebuilds on each request.
  const server = await context({ logLevel: 'error' });
  await server.serve({
    host: LOOPBACK_HOST,
    port,
    servedir: outputDirectory,
    fallback: `${outputDirectory}/index.html`,
  });

  return () => Promise.all([builder.dispose(), server.dispose()]);
};
