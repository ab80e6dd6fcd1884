import { readdirSync, readFileSync } from 'node:fs';

const TEST_DIRECTORY = 'tests/rules';

/** Returns the paths of the test files that pass the collection's name to `describeAccess`. */
export const findRulesTests = collectionName =>
  readdirSync(TEST_DIRECTORY)
    .map(fileName => `${TEST_DIRECTORY}/${fileName}`)
    .filter(testPath => {
      const source = readFileSync(testPath, 'utf8');
      return source.includes('describeAccess(') && RegExp(`['/]${collectionName}'`).test(source);
    });
