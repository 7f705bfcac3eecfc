import type { AppLink } from '@crosscourt/domain';
import { StackActions, useNavigation } from '@react-navigation/native';

import type { RootRoutes } from './routes';

type RootRoute = { [Name in keyof RootRoutes]: [name: Name, params: RootRoutes[Name]] }[keyof RootRoutes];

const LINK_ROUTES: Record<AppLink['type'], (id: string) => RootRoute> = {
  group: (groupId) => ['Group', { groupId }],
  ladder: (ladderId) => ['Ladder', { ladderId }],
  tournament: (tournamentId) => ['Tournament', { tournamentId }],
  match: (activityId) => ['ActivityDetail', { activityId }],
  profile: (userId) => ['PlayerProfile', { userId }],
  session: (sessionId) => ['Session', { sessionId }],
  post: (postId) => ['Post', { postId }],
  thread: (threadId) => ['Thread', { threadId }],
  invite: (code) => ['Invite', { code }],
};

export function useOpenLink(): (link: AppLink) => void {
  const navigation = useNavigation();

  return function openLink({ type, id }) {
    const [name, params] = LINK_ROUTES[type](id);
    navigation.dispatch(StackActions.push(name, params));
  };
}
