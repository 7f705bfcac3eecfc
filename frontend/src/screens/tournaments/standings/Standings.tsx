import { calculateTournamentStandings, removeDuplicates } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { StandingsTable } from './StandingsTable';
import { TieCard } from './TieCard';
import { AppText } from '../../../components/AppText';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import type { TournamentViewProps } from '../props';

export function Standings({ tournament, header }: TournamentViewProps): ReactElement {
  const rows = calculateTournamentStandings(tournament);

  // Entries that are level only because none of them has played need no explanation.
  const ties = removeDuplicates(rows.map(({ winCount }) => winCount))
    .map((winCount) => ({
      winCount,
      tiedRows: rows.filter((row) => row.winCount === winCount),
      firstPosition: rows.findIndex((row) => row.winCount === winCount) + 1,
    }))
    .filter(
      ({ tiedRows }) => tiedRows.length > 1 && tiedRows.some((row) => row.winCount + row.lossCount > 0),
    );

  return (
    <ScrollContent>
      {header}
      <StandingsTable tournament={tournament} rows={rows} />
      {ties.map((tie) => (
        <TieCard key={tie.winCount} tournament={tournament} {...tie} />
      ))}
      <AppText variant="caption" color="textMuted">
        Most wins comes first. If two are level, their match decides. If more are, it goes to set difference,
        game difference and seed, and back to their match as soon as only two are left.
      </AppText>
    </ScrollContent>
  );
}
