import {
  canWithdrawTournamentEntry,
  findPlayerTournamentEntry,
  hasTournamentStarted,
} from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { WithdrawSheet } from './entrants/WithdrawSheet';
import type { TournamentProps } from './props';
import { IconButton } from '../../components/IconButton';
import { ShareSheet } from '../../components/links/ShareSheet';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { useUserId } from '../../context/AccountContext';
import { useIsOrganiser } from '../../hooks/tournaments';
import { useCommand } from '../../hooks/useCommand';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useOpenLink } from '../../navigation/useOpenLink';

function TournamentShareSheet({ tournament: { id, name } }: TournamentProps): ReactElement {
  return <ShareSheet link={{ type: 'tournament', id }} title={name} />;
}

function ResetSeedsSheet({ tournament }: TournamentProps): ReactElement {
  const resetSeeds = useCommand('resetTournamentSeeds', { successMessage: 'Seeded by rating' });

  return (
    <ConfirmSheet
      title="Seed by rating?"
      message="The order you set is replaced by today’s ratings."
      confirmLabel="Reset seeds"
      onConfirm={() => resetSeeds.mutateAsync({ tournamentId: tournament.id })}
    />
  );
}

function DeleteSheet({ tournament }: TournamentProps): ReactElement {
  const navigation = useNavigation();
  const deleteTournament = useCommand('deleteTournament', {
    successMessage: 'Tournament deleted',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <ConfirmSheet
      title={`Delete ${tournament.name}?`}
      message="Its entries and draw are removed for everyone. Matches already played stay in the players’ history and ratings."
      confirmLabel="Delete"
      onConfirm={() => deleteTournament.mutateAsync({ tournamentId: tournament.id })}
    />
  );
}

function MenuSheet({ tournament }: TournamentProps): ReactElement {
  const { id: tournamentId, groupId } = tournament;
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const openLink = useOpenLink();
  const isOrganiser = useIsOrganiser(groupId);
  const ownEntry = findPlayerTournamentEntry(tournament, useUserId());

  return (
    <ActionSheet
      title={tournament.name}
      actions={[
        tournament.state !== 'draft' && {
          title: 'Share',
          icon: 'share-outline',
          onPress: () => showSheet(<TournamentShareSheet tournament={tournament} />),
        },
        {
          title: 'View the group',
          icon: 'people-outline',
          onPress: () => openLink({ type: 'group', id: groupId }),
        },
        isOrganiser && {
          title: 'Edit tournament',
          icon: 'create-outline',
          onPress: () => navigation.navigate('TournamentForm', { groupId, tournamentId }),
        },
        isOrganiser &&
          tournament.hasCustomSeeds &&
          !hasTournamentStarted(tournament) && {
            title: 'Seed by rating',
            icon: 'swap-vertical',
            onPress: () => showSheet(<ResetSeedsSheet tournament={tournament} />),
          },
        ownEntry !== null &&
          canWithdrawTournamentEntry(tournament, ownEntry) && {
            title: 'Withdraw my entry',
            icon: 'exit-outline',
            tone: 'warning',
            onPress: () => showSheet(<WithdrawSheet tournament={tournament} />),
          },
        isOrganiser && {
          title: 'Delete tournament',
          icon: 'trash-outline',
          tone: 'danger',
          onPress: () => showSheet(<DeleteSheet tournament={tournament} />),
        },
      ]}
    />
  );
}

/** The header's buttons. A narrow header has room for one, so there Share is only in the menu. */
export function TournamentActions({ tournament }: TournamentProps): ReactElement {
  const showSheet = useShowSheet();
  const isCompact = useIsCompact();

  return (
    <>
      {tournament.state !== 'draft' && !isCompact && (
        <IconButton
          icon="share-outline"
          label="Share"
          onPress={() => showSheet(<TournamentShareSheet tournament={tournament} />)}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => showSheet(<MenuSheet tournament={tournament} />)}
      />
    </>
  );
}
