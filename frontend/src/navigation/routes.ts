import type { AppLink, Instant, Sport } from '@crosscourt/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MatchPrefill } from '../hooks/agenda/types';

export type LegalDocumentName = 'terms' | 'privacy';

export type SignInRoutes = {
  SignIn: undefined;
  SignInCode: { email: string; isPasswordReset: boolean };
  SignInPassword: { email: string };
  Legal: { document: LegalDocumentName };
};

export type TabRoutes = {
  Home: undefined;
  Play: undefined;
  Groups: undefined;
  Stats: { sport?: Sport } | undefined;
  /** `opponentId` starts a plan against that player. */
  Coach: { tab?: 'chat' | 'notebook'; opponentId?: string; sport?: Sport } | undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Notifications: undefined;
  Uploads: undefined;

  /** `day` preselects the calendar day of that instant. */
  LogActivity: { prefill?: MatchPrefill; sport?: Sport; day?: Instant } | undefined;
  EditActivity: { activityId: string };
  ActivityDetail: { activityId: string };
  ShareCard: { activityId: string };

  Contacts: undefined;
  FindPlayers: undefined;
  PlayerProfile: { userId: string };
  Invite: { code: string };

  Group: { groupId: string; tab?: 'feed' | 'ladders' | 'tournaments' | 'members' };
  GroupForm: { groupId?: string } | undefined;
  Post: { postId: string };
  PostComposer: { groupId: string; link?: AppLink };

  Ladder: { ladderId: string; tab?: 'ranking' | 'challenges' | 'rules' };
  LadderForm: { groupId: string; ladderId?: string };
  LadderEntries: { ladderId: string };

  Tournament: { tournamentId: string };
  TournamentForm: { groupId: string; tournamentId?: string };

  Session: { sessionId: string };
  SessionForm: { sessionId?: string } | undefined;

  Threads: undefined;
  /** With `userId` the thread need not exist yet. `challengeId` opens "Propose match" for that challenge. */
  Thread: { threadId: string } | { userId: string; challengeId?: string };

  History: undefined;
  Wearables: undefined;
  NoteEditor: { noteId?: string; playerId?: string; activityId?: string } | undefined;

  Settings: undefined;
  EditProfile: undefined;
  SportLevels: undefined;
  NotificationSettings: undefined;
  BlockedPlayers: undefined;
  DeleteAccount: undefined;
  Legal: { document: LegalDocumentName };
};

export type SignInScreenProps<Name extends keyof SignInRoutes> = NativeStackScreenProps<SignInRoutes, Name>;

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
