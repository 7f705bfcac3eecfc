import type { QueryClient } from '@tanstack/react-query';

/** Returns the newest copy of the document at `path` in any cached list of its collection. */
export function findListedDocument(queryClient: QueryClient, path: string): unknown {
  const separatorIndex = path.lastIndexOf('/');
  const documentId = path.slice(separatorIndex + 1);

  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [{ path: path.slice(0, separatorIndex) }] })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data ?? []) as { id: string }[])
    .find(({ id }) => id === documentId);
}
