import {
  type Connections,
  DEFAULT_SETTINGS,
  DELETED_PLAYER_NAME,
  EMPTY_CONNECTIONS,
  getFirstName,
  removeDuplicates,
  type User,
  type UserSettings,
} from '@crosscourt/domain';
import { type FetchQueryOptions, useQueries, useQuery } from '@tanstack/react-query';
import { useContext, useMemo } from 'react';

import { type QueryState, useLiveDocument } from './useLiveQuery';
import { type Mutation, type MutationOptions, useOnlineMutation } from './useOnlineMutation';
import type { FirebaseServices } from '../api/firebaseServices';
import { fetchDocument } from '../api/firestore';
import { getQueryKey } from '../api/querySpecs';
import { getConnectionsSpec, getSettingsSpec, getUserSpec, updateSettings } from '../api/users';
import { useUserId } from '../context/AccountContext';
import { ScreenFocusContext } from '../context/ScreenFocusContext';
import { useServices } from '../context/ServicesContext';

/** Null for a deleted player, and undefined while loading. */
export type LoadableUser = User | null | undefined;

export function getUserQueryOptions(
  firebase: FirebaseServices,
  userId: string,
): FetchQueryOptions<User | null> {
  const spec = getUserSpec(userId);
  return { queryKey: getQueryKey(spec), queryFn: () => fetchDocument(firebase, spec) };
}

export function useLiveUser(userId: string): QueryState<User | null> {
  return useLiveDocument(getUserSpec(userId));
}

/** Reads a player once and caches them. Where a rating must be current, use `useLiveUser`. */
export function useUser(userId: string): LoadableUser {
  const { firebase } = useServices();
  const isFocused = useContext(ScreenFocusContext);
  return useQuery({ ...getUserQueryOptions(firebase, userId), enabled: isFocused }).data;
}

/** Returns the players with `userIds`, in the same order. */
export function useUsers(userIds: readonly string[]): LoadableUser[] {
  const { firebase } = useServices();
  const isFocused = useContext(ScreenFocusContext);
  const uniqueIds = removeDuplicates(userIds);

  const results = useQueries({
    queries: uniqueIds.map((userId) => ({ ...getUserQueryOptions(firebase, userId), enabled: isFocused })),
  });
  return userIds.map((userId) => results[uniqueIds.indexOf(userId)]?.data);
}

export function getPlayerName(user: LoadableUser): string {
  return user === undefined ? '…' : (user?.name ?? DELETED_PLAYER_NAME);
}

export function usePlayerName(userId: string): string {
  return getPlayerName(useUser(userId));
}

interface TeamNameOptions {
  guests?: readonly string[];
  /** Uses the first name even for a single player. */
  isShort?: boolean;
  /** Names the viewer too, instead of calling them "You". */
  isViewerNamed?: boolean;
}

/** Returns "Diego Ramos" for one player, and "You / Kenji" for a pair. */
export function useTeamName(
  userIds: readonly string[],
  { guests = [], isShort = false, isViewerNamed = false }: TeamNameOptions = {},
): string {
  const viewerId = useUserId();
  const users = useUsers(userIds);

  const names = [
    ...users.map((user) => (user?.id === viewerId && !isViewerNamed ? 'You' : getPlayerName(user))),
    ...guests,
  ];
  return (isShort || names.length > 1 ? names.map(getFirstName) : names).join(' / ');
}

export function useSettings(): UserSettings {
  const { data } = useLiveDocument(getSettingsSpec(useUserId()));
  return useMemo(() => ({ ...DEFAULT_SETTINGS, ...data }), [data]);
}

export function useUpdateSettings(
  options?: MutationOptions<Partial<UserSettings>, void>,
): Mutation<Partial<UserSettings>> {
  const { firebase } = useServices();
  const userId = useUserId();
  return useOnlineMutation((changes) => updateSettings(firebase, userId, changes), options);
}

export function useConnections(): Connections {
  const { data } = useLiveDocument(getConnectionsSpec(useUserId()));
  return useMemo(() => ({ ...EMPTY_CONNECTIONS, ...data }), [data]);
}
