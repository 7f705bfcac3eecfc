import {
  type CoachMatchup,
  formatRating,
  formatWinLossRecord,
  SPORT_NAMES,
  type WinLossRecord,
} from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { PlayerRow } from '../../components/players/PlayerRow';
import { joinDetails } from '../../utils/joinDetails';

function describeHeadToHead(record: WinLossRecord): string {
  if (record.wins + record.losses === 0) return 'first meeting';
  if (record.wins === record.losses) return `level at ${formatWinLossRecord(record)}`;
  return `you ${record.wins > record.losses ? 'lead' : 'trail'} ${formatWinLossRecord(record)}`;
}

export function MatchupCard({
  opponentId,
  matchup,
}: {
  opponentId: string;
  matchup: CoachMatchup;
}): ReactElement {
  const navigation = useNavigation();
  const { sport, opponentRating, headToHead, winChancePercent } = matchup;
  const ratingText = opponentRating === null ? 'not rated yet' : formatRating(opponentRating);

  return (
    <ListCard>
      <PlayerRow
        userId={opponentId}
        subtitle={joinDetails(`${SPORT_NAMES[sport]} ${ratingText}`, describeHeadToHead(headToHead))}
        trailing={
          winChancePercent !== null && (
            <Column gap={0} align="flex-end">
              <AppText variant="figure">{`${winChancePercent}%`}</AppText>
              <AppText variant="footnote" color="textMuted">
                win chance
              </AppText>
            </Column>
          )
        }
        onPress={() => navigation.navigate('PlayerProfile', { userId: opponentId })}
      />
    </ListCard>
  );
}
