import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { delay, noop } from 'es-toolkit';

import { createUserQueryCache } from '../../src/services/cache/queryCache';
import { AppError } from '../../src/utils/errors';
import { createFakeDevice } from '../support/app/fakeDevice';

const LIST_KEY = ['/blog-posts', { groupId: 'group' }];

let device, cache;

beforeEach(async () => {
  device = createFakeDevice();
  cache = await createUserQueryCache(device, 'user');
});

afterEach(() => cache.close());

const readStoredText = () => [...device.storage.values.values()].join();

test('deletes the stored lists of a record that returns 404', async () => {
  await cache.queryClient.prefetchQuery({ queryKey: LIST_KEY, queryFn: () => ['Utflykt'] });
  await waitFor(() => expect(readStoredText()).toContain('Utflykt'));

  await cache.queryClient.prefetchQuery({
    queryKey: ['/blog-posts/post'],
    queryFn: () => Promise.reject(new AppError('not_found', 'Not found', 404)),
  });

  await waitFor(() => expect(readStoredText()).not.toContain('Utflykt'));
});

test('repeats a first fetch that started before an invalidation', async () => {
  const queryFn = jest.fn().mockReturnValueOnce(new Promise(noop)).mockResolvedValue(['Utflykt']);
  const observer = new QueryObserver(cache.queryClient, { queryKey: LIST_KEY, queryFn });
  const unsubscribe = observer.subscribe(noop);
  await waitFor(() => expect(queryFn).toHaveBeenCalled());

  await cache.invalidatePaths();

  expect(observer.getCurrentResult()).toMatchObject({ data: ['Utflykt'], error: null });
  unsubscribe();
});

test('resolves an invalidation with fresh data when a second one overlaps it', async () => {
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(noop))
    .mockImplementation(() => delay(0).then(() => ['Ny']));
  const options = { queryKey: LIST_KEY, queryFn, initialData: ['Gammal'] };
  const unsubscribe = new QueryObserver(cache.queryClient, options).subscribe(noop);
  const firstInvalidation = cache.invalidatePaths();
  await waitFor(() => expect(queryFn).toHaveBeenCalled());

  void cache.invalidatePaths();
  await firstInvalidation;

  expect(cache.queryClient.getQueryData(LIST_KEY)).toEqual(['Ny']);
  unsubscribe();
});
