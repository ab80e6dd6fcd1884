import {
  createVocabulary,
  MAX_CACHED_TERM_COUNT,
  RECENT_SHARD_TTL_MS,
} from './createVocabulary.js';

const setUpVocabulary = shardsById => {
  const clock = { now: jest.fn(() => 0) };
  const getShard = jest.fn(async id => shardsById[id] ?? null);
  const vocabulary = createVocabulary({ dataSource: { getShard }, clock });
  const loadKeys = async id => (await vocabulary.loadShards([id])).flat().map(term => term.key);
  const countFetches = id => getShard.mock.calls.filter(([fetchedId]) => fetchedId === id).length;
  return { clock, getShard, loadKeys, countFetches };
};

test('adds the recent terms to those of a shard', async () => {
  const { loadKeys } = setUpVocabulary({ a: { terms: 'dolo:3' }, recent: { keys: ['telma'] } });

  expect(await loadKeys('a')).toEqual(['dolo', 'telma']);
});

test('keeps a shard while the version is unchanged', async () => {
  const { clock, loadKeys, countFetches } = setUpVocabulary({ recent: { version: 1 } });
  await loadKeys('a');
  clock.now.mockReturnValue(RECENT_SHARD_TTL_MS);

  await loadKeys('a');

  expect(countFetches('a')).toBe(1);
});

test('fetches a shard again after the version changes', async () => {
  const shardsById = { a: { terms: 'dolo' }, recent: { version: 1 } };
  const { clock, loadKeys } = setUpVocabulary(shardsById);
  await loadKeys('a');
  Object.assign(shardsById, { a: { terms: 'dolo dolonex' }, recent: { version: 2 } });
  clock.now.mockReturnValue(RECENT_SHARD_TTL_MS);

  expect(await loadKeys('a')).toEqual(['dolo', 'dolonex']);
});

test('does not cache a failed fetch', async () => {
  const { getShard, loadKeys } = setUpVocabulary({ a: { terms: 'dolo' } });
  getShard
    .mockRejectedValueOnce(new Error('unavailable'))
    .mockRejectedValueOnce(new Error('unavailable'));
  await expect(loadKeys('a')).rejects.toThrow('unavailable');

  expect(await loadKeys('a')).toEqual(['dolo']);
});

test('evicts the least recently used shard beyond the term limit', async () => {
  const shard = {
    terms: Array(MAX_CACHED_TERM_COUNT / 2)
      .fill('dolo')
      .join(' '),
  };
  const { loadKeys, countFetches } = setUpVocabulary({ a: shard, b: shard, c: shard });

  for (const id of ['a', 'b', 'a', 'c', 'a', 'b']) await loadKeys(id);

  expect([countFetches('a'), countFetches('b')]).toEqual([1, 2]);
});
