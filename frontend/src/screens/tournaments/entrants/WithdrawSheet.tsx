import { hasTournamentStarted } from '@crosscourt/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useCommand } from '../../../hooks/useCommand';
import type { TournamentProps } from '../props';

export function WithdrawSheet({ tournament }: TournamentProps): ReactElement {
  const withdraw = useCommand('withdrawFromTournament', { successMessage: 'You’ve withdrawn' });

  return (
    <ConfirmSheet
      title={`Withdraw from ${tournament.name}?`}
      message={clsx(
        tournament.matchFormat === 'doubles' && 'Your partner is withdrawn too.',
        hasTournamentStarted(tournament)
          ? 'Your remaining matches go to your opponents as walkovers. This can’t be undone.'
          : 'You can enter again until it starts.',
      )}
      confirmLabel="Withdraw"
      cancelLabel="Stay in"
      onConfirm={() => withdraw.mutateAsync({ tournamentId: tournament.id })}
    />
  );
}
