import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { PlayerAvatar } from '../../../components/players/Avatar';
import { useLevelPrompt } from '../../../components/ratings/useLevelPrompt';
import { useUserId } from '../../../context/AccountContext';
import { useCommand } from '../../../hooks/useCommand';
import { useTeamName } from '../../../hooks/users';
import type { TournamentProps } from '../props';

function ReceivedInvitation({
  tournament,
  inviterId,
}: TournamentProps & { inviterId: string }): ReactElement {
  const ensureLevel = useLevelPrompt();
  const inviterName = useTeamName([inviterId]);
  const accept = useCommand('answerTournamentInvitation', { successMessage: 'You’re entered as a pair' });
  const decline = useCommand('answerTournamentInvitation', { successMessage: 'Invitation declined' });
  const invitation = { tournamentId: tournament.id, inviterId };

  return (
    <Card>
      <Row>
        <PlayerAvatar userId={inviterId} />
        <Column gap={1} isFlexible>
          <AppText variant="bodyStrong">{`${inviterName} wants to pair up`}</AppText>
          <AppText variant="caption" color="textMuted">
            Accept, and you’re entered together.
          </AppText>
        </Column>
      </Row>
      <Row gap={8}>
        <Button
          isSmall
          isFlexible
          label="Decline"
          variant="secondary"
          isBusy={decline.isPending}
          onPress={() => decline.mutate({ ...invitation, isAccepted: false })}
        />
        <Button
          isSmall
          isFlexible
          label="Accept"
          isBusy={accept.isPending}
          onPress={() =>
            ensureLevel(tournament.sport, () => accept.mutate({ ...invitation, isAccepted: true }))
          }
        />
      </Row>
    </Card>
  );
}

function SentInvitation({ partnerId }: { partnerId: string }): ReactElement {
  const partnerName = useTeamName([partnerId], { isShort: true });
  return (
    <Notice
      tone="warning"
      icon="hourglass-outline"
      title={`Waiting for ${partnerName}`}
      message="You’re entered as soon as they accept."
    />
  );
}

/** Where the viewer stands before the start. */
export function EntryNotices({ tournament }: TournamentProps): ReactElement {
  const { state, entrants, invitations } = tournament;
  const userId = useUserId();
  const sentInvitation = invitations.find(({ inviterId }) => inviterId === userId);

  if (state === 'draft') {
    return <Notice icon="eye-off-outline" message="Only organisers can see this until you open entries." />;
  }
  return (
    <>
      {entrants.includes(userId) && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          title="You’re in"
          message="We’ll tell you when the draw is made."
        />
      )}
      {sentInvitation && <SentInvitation partnerId={sentInvitation.partnerId} />}
      {invitations
        .filter(({ partnerId }) => partnerId === userId)
        .map(({ inviterId }) => (
          <ReceivedInvitation key={inviterId} tournament={tournament} inviterId={inviterId} />
        ))}
    </>
  );
}
