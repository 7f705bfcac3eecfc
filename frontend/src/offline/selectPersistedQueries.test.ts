import { selectPersistedQueries } from './selectPersistedQueries';

function buildQuery(path, data, dataUpdatedAt) {
  return { queryHash: JSON.stringify([{ path }]), queryKey: [{ path }], state: { data, dataUpdatedAt } };
}

function selectPaths(queries) {
  return selectPersistedQueries(queries, 'maya', 100).map((query) => query.queryKey[0].path);
}

it('evicts newer data before notes when the size bound is reached', () => {
  const megabyte = 'x'.repeat(1_000_000);

  expect(
    selectPaths([buildQuery('posts', megabyte, 300), buildQuery('users/maya/notes', megabyte, 200)]),
  ).toEqual(['users/maya/notes']);
});

it('measures size in bytes rather than characters', () => {
  expect(selectPaths([buildQuery('posts', '球'.repeat(700_000), 200)])).toEqual([]);
});

it('drops a query that is older than the maximum age', () => {
  expect(selectPaths([buildQuery('posts', [], 99), buildQuery('ladders', [], 100)])).toEqual(['ladders']);
});
