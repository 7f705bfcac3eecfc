import type { OpenSession } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../../components/Button';
import { useLevelPrompt } from '../../components/ratings/useLevelPrompt';
import { useSessionStanding } from '../../hooks/openPlay';
import { useCommand } from '../../hooks/useCommand';
import { showToast } from '../../utils/feedback';

interface JoinButtonProps extends Pick<ButtonProps, 'isSmall' | 'isFlexible'> {
  session: OpenSession;
}

/** Joins the session or its waitlist, or asks the host if the viewer is outside the level range. */
export function JoinButton({ session, ...buttonProps }: JoinButtonProps): ReactElement {
  const standing = useSessionStanding(session);
  const ensureLevel = useLevelPrompt();
  const requestToJoin = useCommand('requestToJoinSession', { successMessage: 'Request sent to the host' });
  const joinSession = useCommand('joinSession', {
    onSuccess: ({ isWaitlisted }) =>
      showToast('success', isWaitlisted ? 'You’re on the waitlist' : 'You’re in. See you on court!'),
  });
  const input = { sessionId: session.id };

  if (standing === 'can_request') {
    return (
      <Button
        {...buttonProps}
        label="Ask to join"
        variant="tinted"
        isBusy={requestToJoin.isPending}
        onPress={() => requestToJoin.mutate(input)}
      />
    );
  }

  const isFull = standing === 'can_join_waitlist';
  return (
    <Button
      {...buttonProps}
      label={isFull ? 'Join waitlist' : 'Join'}
      variant={isFull ? 'tinted' : 'primary'}
      isBusy={joinSession.isPending}
      onPress={() => ensureLevel(session.sport, () => joinSession.mutate(input))}
    />
  );
}
