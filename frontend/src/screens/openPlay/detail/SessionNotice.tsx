import {
  findSessionInvitation,
  formatOrdinal,
  formatRating,
  getSessionPhase,
  type OpenSession,
} from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/Notice';
import { formatLevelRange } from '../../../components/openPlay/sessionText';
import { useViewer } from '../../../context/ViewerContext';
import { useSessionStanding } from '../../../hooks/openPlay';
import { useNow } from '../../../hooks/useNow';
import { useTeamName } from '../../../hooks/users';

/** Explains where the viewer stands, unless they are simply playing or free to join. */
export function SessionNotice({ session }: { session: OpenSession }): ReactElement | null {
  const viewer = useViewer();
  const standing = useSessionStanding(session);
  const phase = getSessionPhase(session, useNow());
  const invitation = findSessionInvitation(session, viewer.id);
  const hostName = useTeamName([session.creatorId], { isShort: true });
  const inviterName = useTeamName(invitation ? [invitation.inviterId] : [], { isShort: true });
  const rating = viewer.ratings[session.sport]?.rating;

  if (phase === 'cancelled') {
    return (
      <Notice
        tone="danger"
        icon="close-circle-outline"
        title="This session is cancelled"
        message="Look for another game on the Play tab."
      />
    );
  }
  if (session.players.includes(viewer.id)) return null;
  if (phase === 'started') {
    return (
      <Notice
        tone="neutral"
        icon="time-outline"
        message="This session has started, so nobody else can join."
      />
    );
  }
  if (standing === 'waitlisted') {
    return (
      <Notice
        tone="warning"
        icon="hourglass-outline"
        title={`You’re ${formatOrdinal(session.waitlist.indexOf(viewer.id) + 1)} on the waitlist`}
        message="When a spot opens, the next in line gets it. We’ll tell you as soon as you’re in."
      />
    );
  }
  if (standing === 'requested') {
    return (
      <Notice
        icon="time-outline"
        title={`Waiting for ${hostName}`}
        message="You’ve asked to join. We’ll tell you when the host answers."
      />
    );
  }
  if (standing === 'can_request' && rating !== undefined) {
    return (
      <Notice
        tone="warning"
        icon="speedometer-outline"
        title={`For levels ${formatLevelRange(session)}`}
        message={`Your rating is ${formatRating(rating)}. You can ask ${hostName} to let you in anyway.`}
      />
    );
  }
  return invitation ? (
    <Notice icon="mail-open-outline" message={`${inviterName} invited you to this session.`} />
  ) : null;
}
