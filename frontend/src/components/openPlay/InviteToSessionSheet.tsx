import { hasJoinedSession, isSessionInvitationNeeded, type OpenSession } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatAvailability } from './sessionText';
import { useUserId } from '../../context/AccountContext';
import { useJoinedSessions } from '../../hooks/openPlay';
import { useCommand } from '../../hooks/useCommand';
import { useNow } from '../../hooks/useNow';
import { useTeamName } from '../../hooks/users';
import { formatDayAndTime } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';
import { SportIcon } from '../artwork/SportIcon';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { ListSheet } from '../sheets/ListSheet';
import { EmptyState } from '../states/EmptyState';
import { Tag } from '../Tag';

function InvitationControl({ session, userId }: { session: OpenSession; userId: string }): ReactElement {
  const inviterId = useUserId();
  const invitation = useCommand('inviteToSession', { successMessage: 'Invitation sent' });

  if (hasJoinedSession(session, userId)) return <Tag tone="success" label="Joined" />;
  if (!isSessionInvitationNeeded(session, { userId, inviterId }))
    return <Tag icon="checkmark" label="Invited" />;
  return (
    <Button
      isSmall
      label="Invite"
      isBusy={invitation.isPending}
      onPress={() => invitation.mutate({ sessionId: session.id, userId })}
    />
  );
}

/** Invites `userId` to one of the sessions that the viewer is playing in. */
export function InviteToSessionSheet({ userId }: { userId: string }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const firstName = useTeamName([userId], { isShort: true });
  const sessionsQuery = useJoinedSessions();

  return (
    <ListSheet
      title={`Invite ${firstName}`}
      query={sessionsQuery}
      renderItem={(session) => (
        <ListRow
          leading={<SportIcon sport={session.sport} />}
          title={formatDayAndTime(session.start, now)}
          subtitle={joinDetails(session.place, formatAvailability(session))}
          control={<InvitationControl session={session} userId={userId} />}
        />
      )}
      empty={
        <EmptyState
          icon="calendar"
          title="No sessions coming up"
          message={`Create or join a session, then invite ${firstName} to it.`}
        />
      }
      footer={
        <Button
          label="Create session"
          icon="add"
          variant="tinted"
          onPress={() => navigation.navigate('SessionForm')}
        />
      }
    />
  );
}
