import type { OpenSession } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';

import { useUserId } from '../../../context/AccountContext';

/** Returns a function that opens Log activity with the session's roster to choose from. */
export function useLogSessionMatch({ id: sessionId, sport, start, place }: OpenSession): () => void {
  const navigation = useNavigation();
  const userId = useUserId();

  return function logMatch() {
    navigation.navigate('LogActivity', {
      prefill: { sport, teamA: [userId], teamB: [], source: { type: 'session', sessionId }, start, place },
    });
  };
}
