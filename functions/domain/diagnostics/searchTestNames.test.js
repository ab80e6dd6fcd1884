import { searchTestNames } from './searchTestNames.js';

const TESTS = ['fasting blood sugar', 'hba1c', 'chest x ray', 'complete blood count cbc'].map(
  testKey => ({ testKey })
);

test.each([
  ['CBC', ['complete blood count cbc']],
  ['blood fast', ['fasting blood sugar']],
  ['sugar test', ['fasting blood sugar', 'hba1c']],
  ['সুগার', ['fasting blood sugar', 'hba1c']],
  ['एक्स-रे', ['chest x ray']],
  ['xray', ['chest x ray']],
  ['mri', []],
])('matches %s', (query, expectedKeys) => {
  expect(searchTestNames(TESTS, query).map(({ testKey }) => testKey)).toEqual(expectedKeys);
});

test('keeps every test for an empty query', () => {
  expect(searchTestNames(TESTS, ' ')).toEqual(TESTS);
});
