import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { createMMKV } from 'react-native-mmkv';
import { createPersistOptions } from './queryPersistence';

const CATALOG_KEY = ['public', '/properties'];
const DAY_MS = 86_400_000;

beforeEach(() => jest.useFakeTimers({ doNotFake: [] }));

function createCachedCatalog() {
  const storage = createMMKV();
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  persistQueryClientSubscribe({ queryClient, ...createPersistOptions(storage) });
  queryClient.setQueryData(CATALOG_KEY, ['lipovy-park']);
  jest.runAllTimers();
  return { storage, queryClient };
}

async function restoreCatalogState(storage) {
  const queryClient = new QueryClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(storage) });
  return queryClient.getQueryState(CATALOG_KEY);
}

test('a private query is not written and does not serialize the catalog again', () => {
  const { storage, queryClient } = createCachedCatalog();
  const setSpy = jest.spyOn(storage, 'set');

  queryClient.setQueryData(['help-requests'], [{ text: 'Новый ответ' }]);
  jest.runAllTimers();

  expect(setSpy).not.toHaveBeenCalled();
});

test('data whose refresh failed is restored without the error', async () => {
  const { storage, queryClient } = createCachedCatalog();
  await queryClient.prefetchQuery({
    queryKey: CATALOG_KEY,
    queryFn: () => Promise.reject(new Error('Offline')),
  });
  queryClient.setQueryData(['public', '/news'], []);
  jest.runAllTimers();

  expect(await restoreCatalogState(storage)).toMatchObject({
    status: 'success',
    data: ['lipovy-park'],
  });
});

test('the cache does not expire', async () => {
  const { storage } = createCachedCatalog();

  jest.advanceTimersByTime(400 * DAY_MS);

  expect(await restoreCatalogState(storage)).toMatchObject({ data: ['lipovy-park'] });
});
