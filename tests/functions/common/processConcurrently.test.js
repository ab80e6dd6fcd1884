import { processConcurrently } from '../../../functions/src/common/processConcurrently.js';

test('processes every item, at most 50 at once', async () => {
  const activeCounts = [];
  let activeCount = 0;

  await processConcurrently(Array.from({ length: 120 }), async () => {
    activeCount += 1;
    activeCounts.push(activeCount);
    await Promise.resolve();
    activeCount -= 1;
  });

  expect(activeCounts).toHaveLength(120);
  expect(Math.max(...activeCounts)).toBe(50);
});

test('rejects when an item fails', async () => {
  const processing = processConcurrently([1], () => Promise.reject(new Error('Write failed')));

  await expect(processing).rejects.toThrow('Write failed');
});
