import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { subscribeToUserId } from '../api/auth';
import { useServices } from '../context/ServicesContext';
import { clearQueryCache } from '../offline/queryCache';

const LAST_USER_STORAGE_KEY = 'lastUserId';

/** Records who is signed in, and clears the cache of the account that no longer is. */
async function replaceLastUserId(userId: string | null): Promise<void> {
  const lastUserId = await AsyncStorage.getItem(LAST_USER_STORAGE_KEY);
  if (lastUserId !== null && lastUserId !== userId) await clearQueryCache(lastUserId);

  if (userId === null) await AsyncStorage.removeItem(LAST_USER_STORAGE_KEY);
  else await AsyncStorage.setItem(LAST_USER_STORAGE_KEY, userId);
}

/** Returns the signed-in user's id, null when signed out, or undefined while that is unknown. */
export function useSignedInUserId(): string | null | undefined {
  const { firebase, push, sharing } = useServices();
  const [lastUserId, setLastUserId] = useState<string>();
  const [authUserId, setAuthUserId] = useState<string | null>();

  useEffect(() => {
    // Auth contacts its server before it reports a stored sign-in, which takes long on a weak signal.
    void AsyncStorage.getItem(LAST_USER_STORAGE_KEY).then((storedId) => setLastUserId(storedId ?? undefined));
    return subscribeToUserId(firebase, setAuthUserId);
  }, [firebase]);

  useEffect(() => {
    if (authUserId !== undefined) void replaceLastUserId(authUserId);
    if (authUserId === null) {
      void push.setReminders([]);
      sharing.deleteSharedFiles();
    }
  }, [authUserId, push, sharing]);

  return authUserId === undefined ? lastUserId : authUserId;
}
