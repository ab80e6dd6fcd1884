import { getHeadShardId } from '@kushal/domain/search/shardIds.js';

import {
  addRecentTerms,
  MAX_RECENT_KEY_COUNT,
} from '../../../functions/src/search/addRecentTerms.js';
import { rebuildSearchShards } from '../../../functions/src/search/rebuildSearchShards.js';
import { buildTestProduct } from '../../support/buildTestProduct.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer();

const buildDolo = fields =>
  buildTestProduct({ name: 'Dolo', composition: 'Paracetamol', ...fields });
const getDoloShard = () => server.getDocument(`searchShards/${getHeadShardId('dolo')}`);
const getRecentShard = () => server.getDocument('searchShards/recent');

describe('rebuildSearchShards', () => {
  test('stores a term with its count of active products', async () => {
    await server.writeDocuments({
      'products/a': buildDolo(),
      'products/b': buildDolo(),
      'products/c': buildDolo({ active: false }),
    });

    await rebuildSearchShards(server.services);

    expect((await getDoloShard()).terms).toBe('dolo:2');
  });

  test('deletes a shard whose last product is gone', async () => {
    await server.writeDocuments({ 'products/a': buildDolo() });
    await rebuildSearchShards(server.services);
    await server.writeDocuments({ 'products/a': buildDolo({ active: false }) });

    await rebuildSearchShards(server.services);

    expect(await getDoloShard()).toBeNull();
  });

  test('changes nothing when it runs again', async () => {
    await server.writeDocuments({ 'products/a': buildDolo() });
    await rebuildSearchShards(server.services);
    const shards = await server.listDocuments('searchShards');

    await rebuildSearchShards(server.services);

    expect(await server.listDocuments('searchShards')).toEqual(shards);
  });

  test('empties the recent shard under a new version', async () => {
    await server.writeDocuments({
      'products/a': buildDolo(),
      'searchShards/recent': { version: 4, keys: ['dolo'] },
    });

    await rebuildSearchShards(server.services);

    expect(await getRecentShard()).toMatchObject({ version: 5, keys: [] });
  });
});

describe('addRecentTerms', () => {
  test('appends the terms of active products under the same version', async () => {
    await server.writeDocuments({ 'searchShards/recent': { version: 4, keys: ['telma'] } });

    await addRecentTerms(
      [buildDolo(), buildDolo({ name: 'Calpol', active: false })],
      server.services
    );

    expect(await getRecentShard()).toMatchObject({
      version: 4,
      keys: ['telma', 'dolo', '~paracetamol'],
    });
  });

  test('rebuilds the vocabulary when the recent shard is full', async () => {
    const keys = Array.from({ length: MAX_RECENT_KEY_COUNT }, (_, index) => `brand${index}`);
    await server.writeDocuments({ 'products/a': buildDolo(), 'searchShards/recent': { keys } });

    await addRecentTerms([buildDolo()], server.services);

    expect((await getRecentShard()).keys).toEqual([]);
    expect((await getDoloShard()).terms).toBe('dolo');
  });
});
