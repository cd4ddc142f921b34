import { createCacheStorage } from '../../src/services/cache/cacheStorage';
import { withValueLimit } from '../../src/services/cache/valueLimit';
import { mergePendingRecords } from '../../src/utils/pendingRecords';
import { createFakeStorage } from '../support/app/fakeDevice';

test('evicts the oldest cache entry, and no draft, when the cache is full', async () => {
  const storage = createFakeStorage();
  await storage.setItem('draft/1', 'text');
  const cache = await createCacheStorage(storage, 'cache/', 100);

  for (const key of ['a', 'b', 'c']) await cache.setItem(key, 'x'.repeat(40));

  expect([...storage.values.keys()].sort()).toEqual([
    'cache/b',
    'cache/c',
    'cache/index',
    'draft/1',
  ]);
});

test('refuses a value over 1 MB, measured in bytes', async () => {
  const storage = withValueLimit(createFakeStorage());

  await expect(storage.setItem('key', 'å'.repeat(500_001))).rejects.toMatchObject({
    code: 'body_too_large',
  });
});

test.each([
  ['queued', []],
  ['attempted', [{ id: 'post' }]],
  ['acknowledged', []],
  ['acknowledged', [{ id: 'post' }]],
])('shows one row for a record that is %s when the server lists %j', (state, serverItems) => {
  const { items, pending } = mergePendingRecords(serverItems, [
    { id: 'post', nextItem: { state } },
  ]);

  expect([...items, ...pending]).toHaveLength(1);
});
