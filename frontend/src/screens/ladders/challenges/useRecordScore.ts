import { type Challenge, getChallengeTeams } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';

import { useUserId } from '../../../context/AccountContext';

/** Returns a function that opens Log activity for `challenge`, for one of its players or an admin. */
export function useRecordScore(challenge: Challenge): () => void {
  const navigation = useNavigation();
  const teams = getChallengeTeams(challenge, useUserId());

  return function recordScore() {
    navigation.navigate('LogActivity', {
      prefill: { ...teams, sport: challenge.sport, source: { type: 'challenge', challengeId: challenge.id } },
    });
  };
}
