import type { DomainError } from '@crosscourt/domain';
import { skipToken, useQueries, useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useReducer, useState } from 'react';

import { type DocumentSpec, getQueryKey, type ListSpec, type QuerySpec } from '../api/querySpecs';
import { subscribeToSpec } from '../api/subscribeToSpec';
import { ScreenFocusContext } from '../context/ScreenFocusContext';
import { useServices } from '../context/ServicesContext';
import { findListedDocument } from '../offline/findListedDocument';
import { getErrorCode } from '../utils/errorMessages';

export interface QueryState<Data> {
  /** Undefined until it has loaded. After an error it keeps its last value, unless access was denied. */
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

export interface ListState<Item> extends QueryState<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}

/** Wraps data that needs no loading, for a component that takes a query. */
export function createLoadedQuery<Data>(data: Data): QueryState<Data> {
  return { data, error: null, refetch: () => undefined };
}

function selectData(results: { data: unknown }[]): unknown[] {
  return results.map((result) => result.data);
}

/**
 * Keeps the cached result of each spec current while the screen is in view. `extendedLimit` replaces
 * the specs' limit without changing their cache keys, so a list stays visible while it grows.
 */
function useLiveResults(
  specs: QuerySpec[],
  extendedLimit?: number,
): Omit<QueryState<unknown>, 'data'> & { results: unknown[] } {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useContext(ScreenFocusContext);
  const [attemptCount, refetch] = useReducer((count: number) => count + 1, 0);
  const [errors, setErrors] = useState<Record<number, DomainError | null>>({});

  // Callers build their specs on every render; the JSON changes only when the content does.
  const specsJson = JSON.stringify(specs);

  useEffect(() => {
    if (!isFocused) return;

    const unsubscribers = (JSON.parse(specsJson) as QuerySpec[]).map((spec, index) => {
      const queryKey = getQueryKey(spec);
      return subscribeToSpec(firebase, extendedLimit ? { ...spec, limit: extendedLimit } : spec, {
        onData(data) {
          queryClient.setQueryData(queryKey, data);
          setErrors((current) => (current[index] ? { ...current, [index]: null } : current));
        },
        onError(error) {
          if (error.code === 'permission_denied') void queryClient.resetQueries({ queryKey, exact: true });
          setErrors((current) => ({ ...current, [index]: error }));
        },
      });
    });

    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      setErrors({});
    };
  }, [firebase, queryClient, specsJson, extendedLimit, isFocused, attemptCount]);

  const results = useQueries({
    queries: specs.map((spec) => ({ queryKey: getQueryKey(spec), queryFn: skipToken }) as const),
    combine: selectData,
  });
  return { results, error: Object.values(errors).find(Boolean) ?? null, refetch };
}

/**
 * Follows one document. `data` is null if the document does not exist, and a null spec loads nothing.
 * Until the first snapshot, a cached list supplies the document, so that any listed row opens offline.
 */
export function useLiveDocument<Data>(spec: DocumentSpec<Data> | null): QueryState<Data | null> {
  const { results, ...state } = useLiveResults(spec ? [spec] : []);
  const queryClient = useQueryClient();

  const needsListedCopy =
    spec && results[0] === undefined && getErrorCode(state.error) !== 'permission_denied';
  const data = needsListedCopy ? findListedDocument(queryClient, spec.path) : results[0];
  return { ...state, data: data as Data | null | undefined };
}

/** Follows lists of one `limit`. `loadMore` doubles it, which keeps the reads proportional to the rows shown. */
function usePagedLists<Item>(
  specs: ListSpec<Item>[],
): Omit<ListState<Item>, 'data'> & { loadedLists: Item[][] } {
  const specsJson = JSON.stringify(specs);
  const [extension, setExtension] = useState<{ specsJson: string; limit: number }>();
  const extendedLimit = extension?.specsJson === specsJson ? extension.limit : undefined;

  const { results, ...state } = useLiveResults(specs, extendedLimit);
  const loadedLists = results.filter((list) => list !== undefined) as Item[][];
  const limit = extendedLimit ?? specs[0]?.limit ?? Infinity;
  const hasMore = loadedLists.some((list) => list.length >= limit);

  function loadMore(): void {
    if (hasMore) setExtension({ specsJson, limit: limit * 2 });
  }
  return { ...state, loadedLists, hasMore, loadMore };
}

/** Follows one list. A null spec loads nothing. */
export function useLiveList<Item>(spec: ListSpec<Item> | null): ListState<Item> {
  const { loadedLists, ...state } = usePagedLists(spec ? [spec] : []);
  return { ...state, data: loadedLists[0] };
}

/** Follows several lists and concatenates those that have loaded. */
export function useLiveLists<Item>(specs: ListSpec<Item>[]): ListState<Item> {
  const { loadedLists, ...state } = usePagedLists(specs);
  return { ...state, data: specs.length > 0 && loadedLists.length === 0 ? undefined : loadedLists.flat() };
}
