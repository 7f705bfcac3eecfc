import {
  formatScore,
  getGuests,
  getOppositeSide,
  getPlayerSide,
  getTeam,
  type MatchCompletion,
  type MatchResult,
  orientSets,
  type Side,
} from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { useUserId } from '../../context/AccountContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTeamName } from '../../hooks/users';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';
import { TeamAvatar } from '../players/TeamAvatar';

const LOSER_CAPTIONS: Record<MatchCompletion, string> = {
  completed: '',
  retired: 'Retired',
  walkover: 'Gave a walkover',
};

function ScoreboardRow({ match, side }: { match: MatchResult; side: Side }): ReactElement {
  const isCompact = useIsCompact();
  const userIds = getTeam(match, side);
  const guests = getGuests(match, side);
  const name = useTeamName(userIds, { guests, isViewerNamed: true });

  const isWinner = match.winner === side;
  const caption = joinDetails(
    isWinner ? 'Winner' : LOSER_CAPTIONS[match.completion],
    userIds.length === 0 && 'Guest',
  );
  const isDense = match.sets.length > (isCompact ? 2 : 3);

  return (
    <Row accessible aria-label={`${name} ${isWinner ? 'won' : 'lost'} ${formatScore(match, side)}`}>
      {!(isDense && isCompact) && <TeamAvatar userIds={userIds} guests={guests} size={42} />}
      <Column gap={0} isFlexible>
        <AppText variant="bodyStrong" color="onFill" numberOfLines={2}>
          {name}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="onFillMuted">
            {caption}
          </AppText>
        ) : null}
      </Column>
      <Row gap={0}>
        {orientSets(match.sets, side).map(({ a, b }, setIndex) => (
          <AppText
            key={setIndex}
            variant={isDense ? 'figure' : 'figureLarge'}
            color={a > b ? 'accent' : 'onFill'}
            align="center"
            allowFontScaling={false}
            style={{ width: isDense ? 28 : 39, opacity: a > b ? 1 : 0.78 }}
          >
            {a}
          </AppText>
        ))}
      </Row>
    </Row>
  );
}

/** The two sides and their sets, for use on a `HeroCard`. The viewer's side comes first. */
export function Scoreboard({ match }: { match: MatchResult }): ReactElement {
  const firstSide = getPlayerSide(match, useUserId()) ?? match.winner;

  return (
    <Column gap={10}>
      <ScoreboardRow match={match} side={firstSide} />
      <ScoreboardRow match={match} side={getOppositeSide(firstSide)} />
    </Column>
  );
}
