import { findPlayerChallenge, type Ladder } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { ChallengeFooter } from './ChallengeFooter';
import { InvitationFooter } from './InvitationFooter';
import { Button } from '../../../components/Button';
import { MemberPickerSheet } from '../../../components/players/MemberPickerSheet';
import { useLevelPrompt } from '../../../components/ratings/useLevelPrompt';
import { Footer } from '../../../components/screen/Footer';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useUserId } from '../../../context/AccountContext';
import { useCommand } from '../../../hooks/useCommand';

function PartnerSheet({ ladder }: { ladder: Ladder }): ReactElement {
  const userId = useUserId();
  const invitePartner = useCommand('inviteLadderPartner', { successMessage: 'Invitation sent' });

  return (
    <MemberPickerSheet
      title="Choose your partner"
      groupId={ladder.groupId}
      sport={ladder.sport}
      unavailableIds={[userId, ...ladder.playerIds]}
      unavailableReason="Not available"
      requiredCount={1}
      submitLabel="Send invitation"
      onSubmit={([partnerId = '']) => invitePartner.mutateAsync({ ladderId: ladder.id, partnerId })}
    />
  );
}

function JoinFooter({ ladder }: { ladder: Ladder }): ReactElement {
  const showSheet = useShowSheet();
  const ensureLevel = useLevelPrompt();
  const joinLadder = useCommand('joinLadder', { successMessage: 'You’re on the ladder' });
  const isSingles = ladder.format === 'singles';

  function startJoining(): void {
    if (isSingles) joinLadder.mutate({ ladderId: ladder.id });
    else showSheet(<PartnerSheet ladder={ladder} />);
  }

  return (
    <Footer>
      <Button
        label={isSingles ? 'Join ladder' : 'Join with a partner'}
        isBusy={joinLadder.isPending}
        onPress={() => ensureLevel(ladder.sport, startJoining)}
      />
    </Footer>
  );
}

/** The viewer's next step on the ladder: their open challenge, an invitation, or joining. */
export function LadderFooter({ ladder }: { ladder: Ladder }): ReactElement | null {
  const userId = useUserId();
  const challenge = findPlayerChallenge(ladder, userId);
  if (challenge) return <ChallengeFooter challenge={challenge} />;
  if (!ladder.active || ladder.playerIds.includes(userId)) return null;

  const invitation =
    ladder.invitations.find(({ inviteeId }) => inviteeId === userId) ??
    ladder.invitations.find(({ inviterId }) => inviterId === userId);
  return invitation ? (
    <InvitationFooter ladder={ladder} invitation={invitation} />
  ) : (
    <JoinFooter ladder={ladder} />
  );
}
