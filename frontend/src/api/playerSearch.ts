import { getSearchPrefix, type Sport, type User } from '@crosscourt/domain';

import type { ListSpec } from './querySpecs';

const PAGE_SIZE = 20;

/** Both bounds are inclusive. */
export interface PlayerFilter {
  sport: Sport;
  minLevel: number;
  maxLevel: number;
}

/** With a `filter`, lists players by rating, highest first. With no filter and no name, lists the newest. */
export function getPlayerDirectorySpec(searchText: string, filter: PlayerFilter | null): ListSpec<User> {
  const prefix = getSearchPrefix(searchText);
  const nameFilters: ListSpec<User>['filters'] =
    prefix === null ? [] : [['searchPrefixes', 'array-contains', prefix]];
  if (!filter) {
    return {
      path: 'users',
      filters: nameFilters,
      order: prefix === null ? [['createdAt', 'desc']] : [],
      limit: PAGE_SIZE,
    };
  }

  const ratingField = `ratings.${filter.sport}.rating`;
  return {
    path: 'users',
    filters: [...nameFilters, [ratingField, '>=', filter.minLevel], [ratingField, '<=', filter.maxLevel]],
    order: [[ratingField, 'desc']],
    limit: PAGE_SIZE,
  };
}
