import type { OpenSession } from '@crosscourt/domain';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement, ReactNode } from 'react';

import { SessionCard } from './SessionCard';
import { PagedList } from '../../../components/screen/PagedList';
import { Section } from '../../../components/Section';
import { Skeleton, SkeletonBlock } from '../../../components/states/Skeleton';
import type { ListState } from '../../../hooks/useLiveQuery';
import { useNow } from '../../../hooks/useNow';
import { formatDay } from '../../../utils/formatDates';
import { useDistanceFormatter } from '../useDistanceFormatter';

const CARD_HEIGHT = 126;

function SessionListSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width={70} height={14} />
      <SkeletonBlock height={CARD_HEIGHT} />
      <SkeletonBlock height={CARD_HEIGHT} />
      <SkeletonBlock height={CARD_HEIGHT} />
    </Skeleton>
  );
}

interface SessionListProps {
  query: ListState<OpenSession>;
  header: ReactNode;
  empty: ReactElement;
}

/** Session cards under a heading for each day. */
export function SessionList({ query, header, empty }: SessionListProps): ReactElement {
  const now = useNow();
  const formatDistance = useDistanceFormatter();

  function renderSession(session: OpenSession, index: number): ReactElement {
    const card = <SessionCard session={session} distanceText={formatDistance(session)} />;
    const previousSession = query.data?.[index - 1];
    if (previousSession && isSameDay(previousSession.start, session.start)) return card;
    return <Section label={formatDay(session.start, now)}>{card}</Section>;
  }

  return (
    <PagedList
      hasFloatingButton
      query={query}
      header={header}
      empty={empty}
      skeleton={<SessionListSkeleton />}
      renderItem={renderSession}
    />
  );
}
