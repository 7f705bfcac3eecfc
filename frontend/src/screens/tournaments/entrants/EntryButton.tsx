import { TOURNAMENT_ENTRY_LIMITS } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { WithdrawSheet } from './WithdrawSheet';
import { Button } from '../../../components/Button';
import { MemberPickerSheet } from '../../../components/players/MemberPickerSheet';
import { useLevelPrompt } from '../../../components/ratings/useLevelPrompt';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useUserId } from '../../../context/AccountContext';
import { useCommand } from '../../../hooks/useCommand';
import type { TournamentProps } from '../props';

function PartnerSheet({
  tournament: { id: tournamentId, groupId, sport, entrants },
}: TournamentProps): ReactElement {
  const userId = useUserId();
  const invite = useCommand('inviteTournamentPartner', { successMessage: 'Invitation sent' });

  return (
    <MemberPickerSheet
      title="Choose your partner"
      groupId={groupId}
      sport={sport}
      unavailableIds={[userId, ...entrants]}
      unavailableReason="Not available"
      requiredCount={1}
      submitLabel="Send invitation"
      onSubmit={([partnerId = '']) => invite.mutateAsync({ tournamentId, partnerId })}
    />
  );
}

/** A member's way into or out of an open tournament. `isSecondary` leaves room for the organiser's button. */
export function EntryButton({
  tournament,
  isSecondary,
}: TournamentProps & { isSecondary: boolean }): ReactElement {
  const { id: tournamentId, sport, format, matchFormat, entries, entrants, invitations } = tournament;
  const userId = useUserId();
  const showSheet = useShowSheet();
  const ensureLevel = useLevelPrompt();
  const enter = useCommand('enterTournament', { successMessage: 'You’re entered' });
  const cancelInvitation = useCommand('cancelTournamentInvitation', {
    successMessage: 'Invitation cancelled',
  });

  function startEntry(): void {
    if (matchFormat === 'singles') enter.mutate({ tournamentId });
    else showSheet(<PartnerSheet tournament={tournament} />);
  }

  if (entrants.includes(userId)) {
    return (
      <Button
        isFlexible
        variant="secondary"
        label="Withdraw"
        onPress={() => showSheet(<WithdrawSheet tournament={tournament} />)}
      />
    );
  }
  if (invitations.some(({ inviterId }) => inviterId === userId)) {
    return (
      <Button
        isFlexible
        variant="secondary"
        label="Cancel invitation"
        isBusy={cancelInvitation.isPending}
        onPress={() => cancelInvitation.mutate({ tournamentId })}
      />
    );
  }

  const isFull = entries.length >= TOURNAMENT_ENTRY_LIMITS[format];
  const longLabel = matchFormat === 'singles' ? 'Enter tournament' : 'Enter with a partner';
  const entryLabel = isSecondary ? 'Enter' : longLabel;
  return (
    <Button
      isFlexible
      variant={isSecondary ? 'secondary' : 'primary'}
      label={isFull ? 'Entries are full' : entryLabel}
      isDisabled={isFull}
      isBusy={enter.isPending}
      onPress={() => ensureLevel(sport, startEntry)}
    />
  );
}
