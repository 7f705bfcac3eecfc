import { formatCount, formatOrdinal, getTournamentTeam, type StandingRow } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { describeTiebreak, findHeadToHeadOpponent } from './tieText';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useTeamName } from '../../../hooks/users';
import type { TournamentProps } from '../props';

interface TieCardProps extends TournamentProps {
  /** The rows with `winCount` wins, best first. */
  tiedRows: StandingRow[];
  winCount: number;
  firstPosition: number;
}

function TieRow({
  tournament,
  tiedRows,
  firstPosition,
  row,
}: TieCardProps & { row: StandingRow }): ReactElement {
  const opponentId = findHeadToHeadOpponent(row, tiedRows)?.entryId ?? null;
  const name = useTeamName(getTournamentTeam(tournament, row.entryId));
  const opponentName = useTeamName(getTournamentTeam(tournament, opponentId), {
    isShort: true,
    isViewerNamed: true,
  });

  return (
    <ListRow
      leading={
        <AppText variant="figureSmall" color="link" style={{ minWidth: 32 }}>
          {formatOrdinal(firstPosition + tiedRows.indexOf(row))}
        </AppText>
      }
      title={name}
      subtitle={describeTiebreak(row, tiedRows, opponentName)}
    />
  );
}

/** Explains the order of entries that have the same number of wins. */
export function TieCard(props: TieCardProps): ReactElement {
  return (
    <Section label={`Tie-break · level on ${formatCount(props.winCount, 'win')}`}>
      <ListCard>
        {props.tiedRows.map((row) => (
          <TieRow key={row.entryId} {...props} row={row} />
        ))}
      </ListCard>
    </Section>
  );
}
