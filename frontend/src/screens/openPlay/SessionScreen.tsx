import {
  type AppLink,
  getSessionCoordinates,
  isSessionUpcoming,
  type OpenSession,
  SPORT_NAMES,
} from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { LevelRequestsSection } from './detail/LevelRequestsSection';
import { PlayerActions } from './detail/PlayerActions';
import { RosterSections } from './detail/RosterSections';
import { SessionFooter } from './detail/SessionFooter';
import { SessionHero } from './detail/SessionHero';
import { SessionMenuButton } from './detail/SessionMenuButton';
import { SessionNotice } from './detail/SessionNotice';
import { MapCard, VENUE_MAP_RADIUS_KM } from './MapCard';
import { IconButton } from '../../components/IconButton';
import { LinkTargetBoundary } from '../../components/links/LinkTargetBoundary';
import { ShareSheet } from '../../components/links/ShareSheet';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { DetailSkeleton } from '../../components/states/Skeleton';
import { useUserId } from '../../context/AccountContext';
import { useSession } from '../../hooks/openPlay';
import { useNow } from '../../hooks/useNow';
import type { RootScreenProps } from '../../navigation/routes';

function SessionDetail({ session }: { session: OpenSession }): ReactElement {
  const { id, sport, place, creatorId } = session;
  const isCreator = creatorId === useUserId();
  const isUpcoming = isSessionUpcoming(session, useNow());
  const coordinates = getSessionCoordinates(session);

  return (
    <>
      <ScrollContent>
        <SessionHero session={session} />
        <SessionNotice session={session} />
        {isCreator && isUpcoming && <LevelRequestsSection session={session} />}
        <RosterSections session={session} />
        <PlayerActions session={session} />
        {coordinates && (
          <MapCard
            height={160}
            area={{ center: coordinates, radiusKm: VENUE_MAP_RADIUS_KM }}
            pins={[{ id, coordinates, sport, label: `Pin at ${place}`, isSelected: false }]}
          />
        )}
      </ScrollContent>
      <SessionFooter session={session} />
    </>
  );
}

export function SessionScreen({ route }: RootScreenProps<'Session'>): ReactElement {
  const showSheet = useShowSheet();
  const sessionQuery = useSession(route.params.sessionId);
  const loadedSession = sessionQuery.data;
  const link: AppLink = { type: 'session', id: route.params.sessionId };

  function shareSession({ sport, place }: OpenSession): void {
    showSheet(<ShareSheet link={link} title={`${SPORT_NAMES[sport]} at ${place}`} />);
  }

  return (
    <Screen>
      <ScreenHeader title="Session">
        {loadedSession && (
          <>
            <IconButton icon="share-outline" label="Share" onPress={() => shareSession(loadedSession)} />
            <SessionMenuButton session={loadedSession} />
          </>
        )}
      </ScreenHeader>
      <LinkTargetBoundary link={link} query={sessionQuery} skeleton={<DetailSkeleton />}>
        {(session) => <SessionDetail session={session} />}
      </LinkTargetBoundary>
    </Screen>
  );
}
