import path from 'node:path';

const DEV_DIRECTORIES = ['dev', 'tests'];

/** Returns the `sources` of a source map that lie in the project's dev/ or tests/. */
export const listDevModules = (sources, projectRoot) =>
  sources
    .map(source => path.relative(projectRoot, path.resolve(projectRoot, source)))
    .filter(relativePath => DEV_DIRECTORIES.includes(relativePath.split(path.sep)[0]));
