import { getFirstName } from '@crosscourt/domain';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { GettingStartedSection } from './GettingStartedSection';
import { NextMatchCard, NoMatchCard } from './NextMatchCard';
import { PendingRequestsSection } from './PendingRequestsSection';
import { RatingTiles } from './RatingTiles';
import { RecentActivitySection } from './RecentActivitySection';
import { UpcomingMatchesSection } from './UpcomingMatchesSection';
import { LatestPostsSection } from '../../components/feed/LatestPostsSection';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { Avatar } from '../../components/players/Avatar';
import { Screen } from '../../components/screen/Screen';
import { TabHeader } from '../../components/screen/ScreenHeader';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { Touchable } from '../../components/Touchable';
import { useViewer } from '../../context/ViewerContext';
import { useAgenda } from '../../hooks/agenda/useAgenda';
import { useUnreadThreadCount } from '../../hooks/messages';
import { useUnreadNotifications } from '../../hooks/notifications';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useNow } from '../../hooks/useNow';
import type { TabScreenProps } from '../../navigation/routes';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const viewer = useViewer();
  const now = useNow();
  const isCompact = useIsCompact();
  const unreadThreadCount = useUnreadThreadCount();
  const unreadNotifications = useUnreadNotifications();
  const {
    requests,
    upcomingMatches: [nextMatch, ...laterMatches],
  } = useAgenda();
  const firstName = getFirstName(viewer.name);

  return (
    <Screen>
      <TabHeader
        overline={format(now, isCompact ? 'EEE d MMM' : 'EEE d MMMM')}
        title={isCompact ? firstName : `Hi, ${firstName}`}
        leading={
          <Touchable aria-label="Profile and settings" onPress={() => navigation.navigate('Settings')}>
            <Avatar name={viewer.name} photoUrl={viewer.photoUrl} size={46} />
          </Touchable>
        }
      >
        <IconButton
          icon="chatbubbles-outline"
          label="Messages"
          unreadCount={unreadThreadCount}
          onPress={() => navigation.navigate('Threads')}
        />
        <IconButton
          icon="notifications-outline"
          label="Notifications"
          unreadCount={unreadNotifications?.length}
          onPress={() => navigation.navigate('Notifications')}
        />
      </TabHeader>
      <ScrollContent hasFloatingButton>
        {nextMatch ? <NextMatchCard match={nextMatch} /> : <NoMatchCard />}
        <RatingTiles />
        <PendingRequestsSection requests={requests} />
        <UpcomingMatchesSection matches={laterMatches} />
        <GettingStartedSection />
        <LatestPostsSection />
        <RecentActivitySection />
      </ScrollContent>
      <FloatingButton label="Log activity" onPress={() => navigation.navigate('LogActivity')} />
    </Screen>
  );
}
