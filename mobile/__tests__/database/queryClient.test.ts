import { QueryObserver } from '@tanstack/react-query';
import { createQueryClient, invalidateQueriesOnCommit } from '../../lib/database/queryClient';
import { createTestDatabase, insertRecord } from '../support/testDatabase';

const waitForMicrotasks = () => new Promise(setImmediate);

async function observeClients(afterRead = async () => {}) {
  const database = await createTestDatabase();
  const queryClient = createQueryClient();
  invalidateQueriesOnCommit(database, queryClient);
  const queryFn = jest.fn(() => database.getAll('SELECT name FROM clients').finally(afterRead));
  const observer = new QueryObserver(queryClient, {
    queryKey: ['clients'],
    queryFn,
    gcTime: Infinity,
    meta: { tables: ['clients'] },
  });
  const unsubscribe = observer.subscribe(() => {});
  await waitForMicrotasks();
  return { database, queryFn, unsubscribe, getCachedData: () => queryClient.getQueryData(['clients']) };
}

test('a commit reruns the queries that read its table', async () => {
  const { database, getCachedData } = await observeClients();

  await insertRecord(database, 'client', { name: 'Anna' });
  await waitForMicrotasks();

  expect(getCachedData()).toEqual([{ name: 'Anna' }]);
});

test('a commit to another table reruns nothing', async () => {
  const { database, queryFn } = await observeClients();

  await insertRecord(database, 'product');
  await waitForMicrotasks();

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a commit during the first run of a query is not missed', async () => {
  let finishReads;
  const readBarrier = new Promise((resolve) => (finishReads = resolve));
  const { database, getCachedData } = await observeClients(() => readBarrier);

  await insertRecord(database, 'client', { name: 'Anna' });
  finishReads();
  await waitForMicrotasks();

  expect(getCachedData()).toEqual([{ name: 'Anna' }]);
});

test('a commit discards the result of an unobserved query', async () => {
  const { database, unsubscribe, getCachedData } = await observeClients();
  unsubscribe();

  await insertRecord(database, 'client');

  expect(getCachedData()).toBeUndefined();
});
