import { findTournamentEntry, formatOrdinal, type StandingRow } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { formatDifference } from './tieText';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { ListCard } from '../../../components/ListCard';
import { TeamAvatar } from '../../../components/players/TeamAvatar';
import { useUserId } from '../../../context/AccountContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useTeamName } from '../../../hooks/users';
import { MEDAL_COLORS } from '../../../theme/colors';
import type { TournamentProps } from '../props';

/** The columns have a fixed width, so their text grows less than the names. */
const MAX_CELL_FONT_SCALE = 1.1;

function FigureCell({ text, isEmphasised }: { text: string; isEmphasised: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      variant="figureSmall"
      color={isEmphasised ? 'text' : 'textMuted'}
      align="center"
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      style={styles.cell}
    >
      {text}
    </AppText>
  );
}

function TableRow({
  tournament,
  row,
  position,
}: TournamentProps & { row: StandingRow; position: number }): ReactElement {
  const { winCount, lossCount, setDifference, gameDifference, tiebreak } = row;
  const { playerIds = [], withdrawnAt = null } = findTournamentEntry(tournament, row.entryId) ?? {};
  const styles = useStyles();
  const isCompact = useIsCompact();
  const name = useTeamName(playerIds);
  const isViewer = playerIds.includes(useUserId());
  const medalColor = tournament.state === 'finished' ? MEDAL_COLORS[position - 1] : undefined;

  return (
    <Row
      accessible
      aria-label={`${formatOrdinal(position)}, ${name}, won ${winCount}, lost ${lossCount}, set difference ${setDifference}, game difference ${gameDifference}`}
      gap={0}
      style={[styles.row, isViewer && styles.viewerRow]}
    >
      <Row gap={8} isFlexible>
        <Column align="center" justify="center" style={[styles.position, { backgroundColor: medalColor }]}>
          <AppText variant="figureSmall" color={medalColor ? 'onAccent' : 'text'} allowFontScaling={false}>
            {position}
          </AppText>
        </Column>
        {!isCompact && <TeamAvatar userIds={playerIds} size={34} />}
        <Column gap={0} isFlexible>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {withdrawnAt === null
              ? `Played ${winCount + lossCount} of ${tournament.entries.length - 1}`
              : 'Withdrawn'}
          </AppText>
        </Column>
      </Row>
      <FigureCell isEmphasised text={`${winCount}–${lossCount}`} />
      <FigureCell isEmphasised={tiebreak === 'setDifference'} text={formatDifference(setDifference)} />
      <FigureCell isEmphasised={tiebreak === 'gameDifference'} text={formatDifference(gameDifference)} />
    </Row>
  );
}

export function StandingsTable({
  tournament,
  rows,
}: TournamentProps & { rows: StandingRow[] }): ReactElement {
  const styles = useStyles();

  return (
    <ListCard>
      <Row aria-hidden gap={0} style={styles.row}>
        <AppText variant="tag" color="textMuted" isFlexible style={styles.firstHeading}>
          {tournament.matchFormat === 'singles' ? 'Player' : 'Pair'}
        </AppText>
        {['W–L', 'Sets', 'Games'].map((heading) => (
          <AppText
            key={heading}
            variant="tag"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.cell}
          >
            {heading}
          </AppText>
        ))}
      </Row>
      {rows.map((row, index) => (
        <TableRow key={row.entryId} tournament={tournament} row={row} position={index + 1} />
      ))}
    </ListCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { padding: 10 },
  viewerRow: { backgroundColor: colors.linkTint },
  position: { width: 28, height: 28, borderRadius: 14 },
  firstHeading: { marginLeft: 4 },
  cell: { width: 42 },
}));
