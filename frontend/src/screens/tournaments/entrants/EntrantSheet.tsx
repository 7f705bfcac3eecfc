import { canWithdrawTournamentEntry, hasTournamentStarted, type TournamentEntry } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../../components/sheets/ActionSheet';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { MovePositionSheet } from '../../../components/sheets/MovePositionSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useIsOrganiser } from '../../../hooks/tournaments';
import { useCommand } from '../../../hooks/useCommand';
import { useTeamName, useUsers } from '../../../hooks/users';
import { useOpenLink } from '../../../navigation/useOpenLink';
import type { TournamentProps } from '../props';

interface EntrantProps extends TournamentProps {
  entry: TournamentEntry;
}

function SeedSheet({ tournament: { id: tournamentId, entries }, entry }: EntrantProps): ReactElement {
  const name = useTeamName(entry.playerIds, { isShort: true, isViewerNamed: true });
  const moveSeed = useCommand('moveTournamentSeed', { successMessage: 'Seeds updated' });

  return (
    <MovePositionSheet
      title={`Seed for ${name}`}
      currentPosition={entries.indexOf(entry) + 1}
      positionCount={entries.length}
      onSubmit={(seed) => moveSeed.mutateAsync({ tournamentId, entryId: entry.id, seed })}
    />
  );
}

function RemovalSheet({ tournament, entry }: EntrantProps): ReactElement {
  const name = useTeamName(entry.playerIds, { isShort: true, isViewerNamed: true });
  const removeEntry = useCommand('removeTournamentEntry', { successMessage: 'Entry withdrawn' });

  return (
    <ConfirmSheet
      title={`Withdraw ${name}?`}
      message={
        hasTournamentStarted(tournament)
          ? 'Their remaining matches go to their opponents as walkovers. This can’t be undone.'
          : 'They can be entered again until the tournament starts.'
      }
      confirmLabel="Withdraw"
      onConfirm={() => removeEntry.mutateAsync({ tournamentId: tournament.id, entryId: entry.id })}
    />
  );
}

export function EntrantSheet({ tournament, entry }: EntrantProps): ReactElement {
  const showSheet = useShowSheet();
  const openLink = useOpenLink();
  const isOrganiser = useIsOrganiser(tournament.groupId);
  const players = useUsers(entry.playerIds);
  const name = useTeamName(entry.playerIds, { isViewerNamed: true });

  const profileActions = players
    .flatMap((player) => player ?? [])
    .map((player): SheetAction => ({
      title: players.length === 1 ? 'View profile' : `View ${player.name}`,
      icon: 'person-outline',
      onPress: () => openLink({ type: 'profile', id: player.id }),
    }));
  return (
    <ActionSheet
      title={name}
      actions={[
        ...profileActions,
        isOrganiser &&
          !hasTournamentStarted(tournament) && {
            title: 'Change seed',
            icon: 'swap-vertical',
            onPress: () => showSheet(<SeedSheet tournament={tournament} entry={entry} />),
          },
        isOrganiser &&
          canWithdrawTournamentEntry(tournament, entry) && {
            title: 'Withdraw entry',
            icon: 'person-remove-outline',
            tone: 'danger',
            onPress: () => showSheet(<RemovalSheet tournament={tournament} entry={entry} />),
          },
      ]}
    />
  );
}
