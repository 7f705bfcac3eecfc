import { type Connections, getSearchPrefix, type User, type UserSettings } from '@crosscourt/domain';
import { doc, setDoc } from 'firebase/firestore';

import type { FirebaseServices } from './firebaseServices';
import type { DocumentSpec, ListSpec } from './querySpecs';
import { awaitRequest } from './requests';

export function getUserSpec(userId: string): DocumentSpec<User> {
  return { path: `users/${userId}` };
}

/** Finds players by the longest word of `searchText`. Returns null if the text has no word. */
export function getUserSearchSpec(searchText: string): ListSpec<User> | null {
  const prefix = getSearchPrefix(searchText);
  return prefix === null
    ? null
    : { path: 'users', filters: [['searchPrefixes', 'array-contains', prefix]], limit: 20 };
}

export function getSettingsSpec(userId: string): DocumentSpec<Partial<UserSettings>> {
  return { path: `users/${userId}/private/settings` };
}

export function getConnectionsSpec(userId: string): DocumentSpec<Partial<Connections>> {
  return { path: `users/${userId}/private/connections` };
}

export function updateSettings(
  { firestore }: FirebaseServices,
  userId: string,
  changes: Partial<UserSettings>,
): Promise<void> {
  return awaitRequest(setDoc(doc(firestore, getSettingsSpec(userId).path), changes, { merge: true }));
}
