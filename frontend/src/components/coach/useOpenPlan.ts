import type { Sport } from '@crosscourt/domain';
import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that goes to the Coach tab and starts a plan against `opponentId`. */
export function useOpenPlan(): (opponentId: string, sport?: Sport) => void {
  const navigation = useNavigation();
  return (opponentId, sport) =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Coach', params: { opponentId, sport } }));
}
