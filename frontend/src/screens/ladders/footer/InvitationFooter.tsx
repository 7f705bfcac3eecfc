import { formatOrdinal, type Ladder, type LadderInvitation } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { ActionFooter } from './ActionFooter';
import { Button } from '../../../components/Button';
import { useLevelPrompt } from '../../../components/ratings/useLevelPrompt';
import { useUserId } from '../../../context/AccountContext';
import { useCommand } from '../../../hooks/useCommand';

/** A request to form a pair that the viewer sent or received. */
export function InvitationFooter({
  ladder,
  invitation,
}: {
  ladder: Ladder;
  invitation: LadderInvitation;
}): ReactElement {
  const isReceived = invitation.inviteeId === useUserId();
  const ensureLevel = useLevelPrompt();
  const acceptPartner = useCommand('acceptLadderPartner', { successMessage: 'You’re on the ladder' });
  const cancelInvitation = useCommand('cancelLadderInvitation', {
    successMessage: isReceived ? 'Invitation declined' : 'Invitation withdrawn',
  });

  const input = { ladderId: ladder.id, partnerId: isReceived ? invitation.inviterId : invitation.inviteeId };
  return (
    <ActionFooter
      playerIds={[input.partnerId]}
      formatTitle={(name) => (isReceived ? `${name} wants to pair up` : `Waiting for ${name}`)}
      detail={`Your pair would start ${formatOrdinal(ladder.entries.length + 1)}`}
    >
      <Button
        isFlexible
        label={isReceived ? 'Decline' : 'Withdraw invitation'}
        variant="secondary"
        isBusy={cancelInvitation.isPending}
        onPress={() => cancelInvitation.mutate(input)}
      />
      {isReceived && (
        <Button
          isFlexible
          label="Accept"
          isBusy={acceptPartner.isPending}
          onPress={() => ensureLevel(ladder.sport, () => acceptPartner.mutate(input))}
        />
      )}
    </ActionFooter>
  );
}
