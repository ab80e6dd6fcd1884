import { createPartitionedStorage, MAX_PART_LENGTH } from './createPartitionedStorage.js';

const LONG_VALUE = 'অ'.repeat(MAX_PART_LENGTH * 2.5);

/** `openStorage` starts a new run of the app on the same rows, which are stored as UTF-8. */
const createDatabase = () => {
  const rows = new Map();
  const readRow = key => rows.get(key)?.toString() ?? null;
  const asyncStorage = {
    getItem: async key => readRow(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, readRow(key)])),
    setMany: async values =>
      Object.entries(values).forEach(([key, value]) => rows.set(key, Buffer.from(value))),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
  };
  return { rows, openStorage: () => createPartitionedStorage(asyncStorage) };
};

test.each([
  ['a short value', '{"byId":{}}'],
  ['a long value', LONG_VALUE],
  ['an emoji on the boundary of two parts', `${'a'.repeat(MAX_PART_LENGTH - 1)}🙏b`],
])('the next run reads back %s', async (name, value) => {
  const { openStorage } = createDatabase();

  await openStorage().setItem('key', value);

  expect(await openStorage().getItem('key')).toBe(value);
});

test('no row of a long value reaches 2 MB', async () => {
  const { rows, openStorage } = createDatabase();

  await openStorage().setItem('key', LONG_VALUE);

  expect(Math.max(...[...rows.values()].map(row => row.length))).toBeLessThan(2e6);
});

test('a short value leaves no text of the long one that it replaces', async () => {
  const { rows, openStorage } = createDatabase();
  await openStorage().setItem('key', LONG_VALUE);
  const storage = openStorage();
  await storage.getItem('key');

  await storage.setItem('key', 'short');

  expect([...rows.values()].join('')).toBe('short');
});

test('removing a long value removes its parts', async () => {
  const { rows, openStorage } = createDatabase();
  const storage = openStorage();
  await storage.setItem('key', LONG_VALUE);

  await storage.removeItem('key');

  expect(rows.size).toBe(0);
});
