import type { OrderByDirection, WhereFilterOp } from 'firebase/firestore';

/** A spec is plain JSON, so it also serves as the key of its result in the query cache. */
export interface DocumentSpec<Data> {
  path: string;
  /** Never set. It ties the spec to the type of its document. */
  dataType?: Data;
}

export interface ListSpec<Item> {
  path: string;
  filters?: [field: string, operator: WhereFilterOp, value: unknown][];
  order?: [field: string, direction: OrderByDirection][];
  /** Values of the `order` fields after which the list starts. */
  startAfter?: unknown[];
  limit: number;
  /** Replaces the spec as the cache key if a filter moves with the date, so that yesterday's result shows offline. */
  cacheName?: string;
  /** Never set. It ties the spec to the type of its documents. */
  itemType?: Item;
}

export type QuerySpec = DocumentSpec<unknown> | ListSpec<unknown>;

export function isListSpec(spec: QuerySpec): spec is ListSpec<unknown> {
  return 'limit' in spec;
}

export function getQueryKey(spec: QuerySpec): [{ path: string; cacheName?: string }] {
  return isListSpec(spec) && spec.cacheName ? [{ path: spec.path, cacheName: spec.cacheName }] : [spec];
}
