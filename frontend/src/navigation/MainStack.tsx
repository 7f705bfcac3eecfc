import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { RootRoutes, RootScreenProps } from './routes';
import { renderStackScreenLayout } from './screenLayouts';
import { TabNavigator } from './TabNavigator';
import { ActivityDetailScreen } from '../screens/activities/ActivityDetailScreen';
import { EditActivityScreen } from '../screens/activities/EditActivityScreen';
import { LogActivityScreen } from '../screens/activities/LogActivityScreen';
import { ContactsScreen } from '../screens/contacts/ContactsScreen';
import { InviteScreen } from '../screens/contacts/InviteScreen';
import { PostComposerScreen } from '../screens/feed/PostComposerScreen';
import { PostScreen } from '../screens/feed/PostScreen';
import { GroupFormScreen } from '../screens/groups/GroupFormScreen';
import { GroupScreen } from '../screens/groups/GroupScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { LadderEntriesScreen } from '../screens/ladders/LadderEntriesScreen';
import { LadderFormScreen } from '../screens/ladders/LadderFormScreen';
import { LadderScreen } from '../screens/ladders/LadderScreen';
import { ThreadScreen } from '../screens/messages/ThreadScreen';
import { ThreadsScreen } from '../screens/messages/ThreadsScreen';
import { NoteEditorScreen } from '../screens/notes/NoteEditorScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { SessionFormScreen } from '../screens/openPlay/SessionFormScreen';
import { SessionScreen } from '../screens/openPlay/SessionScreen';
import { FindPlayersScreen } from '../screens/players/FindPlayersScreen';
import { PlayerProfileScreen } from '../screens/players/PlayerProfileScreen';
import { BlockedPlayersScreen } from '../screens/settings/BlockedPlayersScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/settings/EditProfileScreen';
import { LegalScreen } from '../screens/settings/LegalScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SportLevelsScreen } from '../screens/settings/SportLevelsScreen';
import { ShareCardScreen } from '../screens/shareCard/ShareCardScreen';
import { TournamentFormScreen } from '../screens/tournaments/TournamentFormScreen';
import { TournamentScreen } from '../screens/tournaments/TournamentScreen';
import { UploadsScreen } from '../screens/uploads/UploadsScreen';
import { WearablesScreen } from '../screens/wearables/WearablesScreen';

const Stack = createNativeStackNavigator<RootRoutes>();

const MODAL_ROUTE_NAMES: (keyof RootRoutes)[] = [
  'LogActivity',
  'EditActivity',
  'ShareCard',
  'GroupForm',
  'PostComposer',
  'LadderForm',
  'TournamentForm',
  'SessionForm',
  'NoteEditor',
  'EditProfile',
  'SportLevels',
];

/** A screen above a modal is also full-screen, because iOS would otherwise present it as a page sheet. */
function getScreenOptions({
  navigation,
  route,
}: RootScreenProps<keyof RootRoutes>): NativeStackNavigationOptions {
  const { routes } = navigation.getState();
  const routeIndex = routes.findIndex(({ key }) => key === route.key);
  const isModal = routes.slice(0, routeIndex + 1).some(({ name }) => MODAL_ROUTE_NAMES.includes(name));
  return { headerShown: false, presentation: isModal ? 'fullScreenModal' : 'card' };
}

export function MainStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={getScreenOptions} screenLayout={renderStackScreenLayout}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Uploads" component={UploadsScreen} />
      <Stack.Screen name="ActivityDetail" component={ActivityDetailScreen} />
      <Stack.Screen name="Contacts" component={ContactsScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="FindPlayers" component={FindPlayersScreen} />
      <Stack.Screen name="PlayerProfile" component={PlayerProfileScreen} />
      <Stack.Screen name="Group" component={GroupScreen} />
      <Stack.Screen name="Post" component={PostScreen} />
      <Stack.Screen name="Ladder" component={LadderScreen} />
      <Stack.Screen name="LadderEntries" component={LadderEntriesScreen} />
      <Stack.Screen name="Tournament" component={TournamentScreen} />
      <Stack.Screen name="Session" component={SessionScreen} />
      <Stack.Screen name="Threads" component={ThreadsScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Wearables" component={WearablesScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="BlockedPlayers" component={BlockedPlayersScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="LogActivity" component={LogActivityScreen} />
      <Stack.Screen name="EditActivity" component={EditActivityScreen} />
      <Stack.Screen name="ShareCard" component={ShareCardScreen} />
      <Stack.Screen name="GroupForm" component={GroupFormScreen} />
      <Stack.Screen name="PostComposer" component={PostComposerScreen} />
      <Stack.Screen name="LadderForm" component={LadderFormScreen} />
      <Stack.Screen name="TournamentForm" component={TournamentFormScreen} />
      <Stack.Screen name="SessionForm" component={SessionFormScreen} />
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="SportLevels" component={SportLevelsScreen} />
    </Stack.Navigator>
  );
}
