import { catalogueReducer, MAX_RECENT_SEARCH_COUNT, searchUsed } from './catalogue.js';
import { sessionEnded } from './session.js';

const getRecentSearches = actions => actions.reduce(catalogueReducer, undefined).recentSearches;

test('moves a repeated search to the front, whatever its case', () => {
  expect(getRecentSearches(['dolo', 'telma', 'Dolo'].map(searchUsed))).toEqual(['Dolo', 'telma']);
});

test('keeps a bounded number of searches', () => {
  const actions = Array.from({ length: 20 }, (_, index) => searchUsed(`dolo ${index}`));

  expect(getRecentSearches(actions)).toHaveLength(MAX_RECENT_SEARCH_COUNT);
});

test('clears the searches at sign-out', () => {
  expect(getRecentSearches([searchUsed('dolo'), sessionEnded()])).toEqual([]);
});
