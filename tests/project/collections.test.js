import { readdirSync, readFileSync } from 'node:fs';

import { findRulesTests } from '../../dev/mutation/findRulesTests.js';
import { listCollectionNames } from '../../dev/mutation/listMutants.js';

/** The Admin SDK's `.collection('name')` and `.doc('name/id')`, and calls that take `firestore`. */
const COLLECTION_REFERENCE = /(?:\.collection\(|firestore\s*\.doc\(|firestore,)\s*['`](\w+)[/'`]/g;

const listReferencedNames = directory =>
  readdirSync(directory, { recursive: true })
    .filter(fileName => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .map(fileName => readFileSync(`${directory}/${fileName}`, 'utf8'))
    .flatMap(source => [...source.matchAll(COLLECTION_REFERENCE)].map(([, name]) => name));

const collectionNames = new Set([
  ...listCollectionNames(readFileSync('firestore.rules', 'utf8')),
  ...['functions/src', 'scripts', 'src'].flatMap(listReferencedNames),
]);

test('finds the collections that only the server names', () => {
  expect([...collectionNames]).toEqual(
    expect.arrayContaining(['rateLimits', 'paymentReferences', 'priceListChunks', 'counters'])
  );
});

test('every collection has an access test in tests/rules', () => {
  expect([...collectionNames].filter(name => findRulesTests(name).length === 0)).toEqual([]);
});

test('every collection is in the access table of docs/security.md', () => {
  const page = readFileSync('docs/security.md', 'utf8');

  expect([...collectionNames].filter(name => !page.includes(`\`${name}\``))).toEqual([]);
});
