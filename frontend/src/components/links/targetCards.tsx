import {
  type Activity,
  ACTIVITY_TYPE_NAMES,
  formatCount,
  formatScore,
  type Group,
  type Ladder,
  type MatchResult,
  type OpenSession,
  type Post,
  SPORT_NAMES,
  type User,
} from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { useNow } from '../../hooks/useNow';
import { RADII, SPACING } from '../../theme/layout';
import { formatDate, formatDayAndTime } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';
import { Scoreboard } from '../activities/Scoreboard';
import { AppText } from '../AppText';
import { SportIcon } from '../artwork/SportIcon';
import { PostSummaryRow } from '../feed/PostSummaryRow';
import { HeroCard } from '../HeroCard';
import { Icon } from '../Icon';
import { useMatchTitle } from './useMatchTitle';
import { Column, Row } from '../Layout';
import { ListCard } from '../ListCard';
import { ListRow, type ListRowProps } from '../ListRow';
import { PlayerRow } from '../players/PlayerRow';

/** More sets than this leave no room for the names in a card inside a post or chat. */
const MAX_SCOREBOARD_SET_COUNT = 3;

export interface TargetCardProps<Target> {
  target: Target;
  onPress: () => void;
}

export function RowCard(rowProps: ListRowProps): ReactElement {
  return (
    <ListCard>
      <ListRow {...rowProps} />
    </ListCard>
  );
}

export function GroupTargetCard({ target: group, onPress }: TargetCardProps<Group>): ReactElement {
  const subtitle = joinDetails('Group', formatCount(group.memberCount, 'member'));
  return <RowCard icon="people" title={group.name} subtitle={subtitle} onPress={onPress} />;
}

export function LadderTargetCard({ target: ladder, onPress }: TargetCardProps<Ladder>): ReactElement {
  const entryCountText = formatCount(ladder.entries.length, ladder.format === 'singles' ? 'player' : 'pair');
  return (
    <RowCard
      leading={<SportIcon sport={ladder.sport} />}
      title={ladder.name}
      subtitle={joinDetails(`${SPORT_NAMES[ladder.sport]} ladder`, ladder.active ? entryCountText : 'Closed')}
      onPress={onPress}
    />
  );
}

export function SessionTargetCard({ target: session, onPress }: TargetCardProps<OpenSession>): ReactElement {
  const now = useNow();
  return (
    <RowCard
      leading={<SportIcon sport={session.sport} />}
      title={`${SPORT_NAMES[session.sport]} open play`}
      subtitle={joinDetails(
        session.isCancelled ? 'Cancelled' : formatDayAndTime(session.start, now),
        session.place,
      )}
      onPress={onPress}
    />
  );
}

export function ProfileTargetCard({ target: user, onPress }: TargetCardProps<User>): ReactElement {
  return (
    <ListCard>
      <PlayerRow userId={user.id} onPress={onPress} />
    </ListCard>
  );
}

export function PostTargetCard({ target: post }: TargetCardProps<Post>): ReactElement {
  return (
    <ListCard>
      <PostSummaryRow post={post} />
    </ListCard>
  );
}

function MatchScore({ match }: { match: MatchResult }): ReactElement {
  const title = useMatchTitle(match);
  if (match.sets.length <= MAX_SCOREBOARD_SET_COUNT) return <Scoreboard match={match} />;

  return (
    <Column gap={2}>
      <AppText variant="bodyStrong" color="onFill">
        {title}
      </AppText>
      <Row canWrap gap={10} style={{ rowGap: 0 }}>
        {formatScore(match, match.winner)
          .split(' ')
          .map((setText, index) => (
            <AppText key={index} variant="figure" color="accent">
              {setText}
            </AppText>
          ))}
      </Row>
    </Column>
  );
}

export function MatchTargetCard({ target: activity, onPress }: TargetCardProps<Activity>): ReactElement {
  const { sport, type, start, status, match } = activity;
  const label = joinDetails(
    `${SPORT_NAMES[sport]} ${ACTIVITY_TYPE_NAMES[type].toLowerCase()}`,
    status === 'confirmed' ? formatDate(start) : 'Not confirmed',
  );

  return (
    <HeroCard
      sport={sport}
      onPress={onPress}
      style={{ padding: SPACING.cardPadding, borderRadius: RADII.card }}
    >
      <Row>
        <AppText variant="label" color="onFillMuted" isFlexible>
          {label}
        </AppText>
        <Icon name="chevron-forward" size={18} color="onFill" />
      </Row>
      {match && <MatchScore match={match} />}
    </HeroCard>
  );
}
