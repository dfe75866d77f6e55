import { onlineManager, QueryObserver } from '@tanstack/react-query';

import { createQueryClient, refreshQueries } from './query-client';

const queryClient = createQueryClient();

function observeQuery(queryKey: string[], queryFn: () => Promise<string>) {
  const observer = new QueryObserver(queryClient, { queryKey, queryFn });
  observer.subscribe(() => undefined);
  return observer;
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  queryClient.clear();
  onlineManager.setOnline(true);
});

it('reads while the phone is offline', async () => {
  onlineManager.setOnline(false);

  const observer = observeQuery(['recent'], async () => 'rows');
  await jest.advanceTimersByTimeAsync(0);

  expect(observer.getCurrentResult().data).toBe('rows');
});

it('reads only drafts again after a change to drafts', async () => {
  const readDrafts = jest.fn(async () => 'drafts');
  const readRecent = jest.fn(async () => 'recent');
  observeQuery(['drafts', 'count'], readDrafts);
  observeQuery(['recent'], readRecent);
  await jest.advanceTimersByTimeAsync(0);

  refreshQueries(queryClient, 'drafts');

  expect(readDrafts).toHaveBeenCalledTimes(2);
  expect(readRecent).toHaveBeenCalledTimes(1);
});

it('drops the rows of closed screens after a change', () => {
  queryClient.setQueryData(['search', 'beach'], 'a title that is now protected');

  refreshQueries(queryClient, 'journal');

  expect(queryClient.getQueryData(['search', 'beach'])).toBeUndefined();
});

it('replaces a first read that started before the change', async () => {
  const readRecent = jest.fn().mockResolvedValueOnce('before').mockResolvedValueOnce('after');
  const observer = observeQuery(['recent'], readRecent);

  refreshQueries(queryClient, 'journal');
  await jest.advanceTimersByTimeAsync(0);

  expect(observer.getCurrentResult().data).toBe('after');
});
