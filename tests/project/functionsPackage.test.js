import { readdirSync, readFileSync } from 'node:fs';

const IMPORTED_PACKAGE = /from '(?!\.|node:)((?:@[^/']+\/)?[^/']+)/g;

const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'));

const listSourceFiles = directory =>
  readdirSync(directory, { recursive: true })
    .filter(name => /(?<!\.test)\.js$/.test(name) && !name.includes('node_modules'))
    .map(name => `${directory}/${name}`);

const listImportedPackages = filePaths =>
  filePaths.flatMap(filePath =>
    [...readFileSync(filePath, 'utf8').matchAll(IMPORTED_PACKAGE)].map(([, name]) => name)
  );

const listLockedVersions = lockPath =>
  Object.entries(readJson(lockPath).packages)
    .filter(([location, { link }]) => location.includes('node_modules/') && !link)
    .map(([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`);

test.each([
  ['functions', ['functions/index.js', ...listSourceFiles('functions/src')]],
  ['functions/domain', listSourceFiles('functions/domain')],
])('%s depends on exactly the packages that it imports', (directory, filePaths) => {
  const { dependencies } = readJson(`${directory}/package.json`);

  expect(new Set(Object.keys(dependencies))).toEqual(new Set(listImportedPackages(filePaths)));
});

test('a deploy installs only versions that the tests run against', () => {
  const testedVersions = listLockedVersions('package-lock.json');
  const deployedVersions = listLockedVersions('functions/package-lock.json');

  expect(deployedVersions.filter(version => !testedVersions.includes(version))).toEqual([]);
});

test.each(['package-lock.json', 'functions/package-lock.json'])(
  '%s names no registry',
  lockPath => {
    expect(readFileSync(lockPath, 'utf8')).not.toMatch(/"resolved": "https?:/);
  }
);
