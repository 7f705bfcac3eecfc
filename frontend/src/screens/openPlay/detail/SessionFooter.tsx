import {
  findSessionInvitation,
  getSessionPhase,
  getSessionThreadId,
  type OpenSession,
  type SessionPhase,
} from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLogSessionMatch } from './useLogSessionMatch';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { PlayerPickerSheet } from '../../../components/players/PlayerPickerSheet';
import { Footer } from '../../../components/screen/Footer';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useUserId } from '../../../context/AccountContext';
import { useSessionStanding } from '../../../hooks/openPlay';
import { useCommand } from '../../../hooks/useCommand';
import { useNow } from '../../../hooks/useNow';
import { JoinButton } from '../JoinButton';

function PlayerButtons({ session, phase }: { session: OpenSession; phase: SessionPhase }): ReactElement {
  const { id: sessionId, sport, players, waitlist, invitations } = session;
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const logMatch = useLogSessionMatch(session);
  const invitePlayer = useCommand('inviteToSession', { successMessage: 'Invitation sent' });

  function chooseInvitee(): void {
    showSheet(
      <PlayerPickerSheet
        title="Invite a player"
        sport={sport}
        excludedIds={[...players, ...waitlist, ...invitations.map(({ userId }) => userId)]}
        onSelect={(userId) => invitePlayer.mutate({ sessionId, userId })}
      />,
    );
  }

  return (
    <>
      <Button
        isFlexible
        label="Chat"
        icon="chatbubbles-outline"
        variant="tinted"
        onPress={() => navigation.navigate('Thread', { threadId: getSessionThreadId(sessionId) })}
      />
      {phase === 'upcoming' && (
        <Button
          isFlexible
          label="Invite"
          icon="person-add-outline"
          isBusy={invitePlayer.isPending}
          onPress={chooseInvitee}
        />
      )}
      {phase === 'started' && <Button isFlexible label="Log a match" onPress={logMatch} />}
    </>
  );
}

function NonPlayerButtons({ session }: { session: OpenSession }): ReactElement {
  const standing = useSessionStanding(session);
  const isInvited = findSessionInvitation(session, useUserId()) !== undefined;
  const showSheet = useShowSheet();
  const leaveSession = useCommand('leaveSession');
  const input = { sessionId: session.id };
  const withdrawalProps = {
    isFlexible: true,
    variant: 'secondary',
    isBusy: leaveSession.isPending,
    onPress: () => leaveSession.mutate(input),
  } as const;

  function confirmLeavingWaitlist(): void {
    showSheet(
      <ConfirmSheet
        title="Leave the waitlist?"
        message="If you join again, you’ll be last in line."
        confirmLabel="Leave"
        cancelLabel="Stay"
        onConfirm={() => leaveSession.mutateAsync(input)}
      />,
    );
  }

  if (standing === 'waitlisted')
    return <Button {...withdrawalProps} label="Leave waitlist" onPress={confirmLeavingWaitlist} />;
  if (standing === 'requested') return <Button {...withdrawalProps} label="Withdraw request" />;
  return (
    <>
      {isInvited && <Button {...withdrawalProps} label="Decline" />}
      <JoinButton isFlexible session={session} />
    </>
  );
}

export function SessionFooter({ session }: { session: OpenSession }): ReactElement | null {
  const isViewerPlaying = session.players.includes(useUserId());
  const phase = getSessionPhase(session, useNow());
  if (!isViewerPlaying && phase !== 'upcoming') return null;

  return (
    <Footer>
      <Row gap={10}>
        {isViewerPlaying ? (
          <PlayerButtons session={session} phase={phase} />
        ) : (
          <NonPlayerButtons session={session} />
        )}
      </Row>
    </Footer>
  );
}
