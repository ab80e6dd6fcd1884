import { readdirSync, readFileSync } from 'node:fs';

import { i18n, NAMESPACES } from './i18n.js';

const listMatches = (source, pattern) => [...source.matchAll(pattern)].map(match => match[1]);

/**
 * A module that receives `t` as an argument may use any namespace. Keys under a `keyPrefix` are
 * known only at run time.
 */
const listMissingKeys = filePath => {
  const source = readFileSync(filePath, 'utf8');
  if (source.includes('keyPrefix')) return [];
  const usedNamespaces = listMatches(source, /useTranslation\('?(\w*)'?\)/g);
  const ns = usedNamespaces.length > 0 ? [...usedNamespaces, 'common'] : NAMESPACES;

  return listMatches(source, /\bt\(\s*'([^']+)'/g)
    .filter(key => !i18n.exists(key, { ns, count: 2 }))
    .map(key => `${filePath}: ${key}`);
};

test('each literal key that the app passes to t() has an English string', () => {
  const filePaths = readdirSync('src', { recursive: true })
    .filter(name => name.endsWith('.js') && !name.endsWith('.test.js'))
    .map(name => `src/${name}`);

  expect(filePaths.flatMap(listMissingKeys)).toEqual([]);
});
