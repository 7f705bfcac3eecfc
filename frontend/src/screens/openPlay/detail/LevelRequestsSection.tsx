import type { OpenSession } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SessionPlayerRow } from './SessionPlayerRow';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import { useCommand } from '../../../hooks/useCommand';

function LevelRequest({ session, userId }: { session: OpenSession; userId: string }): ReactElement {
  const approveRequest = useCommand('approveSessionRequest', { successMessage: 'Request approved' });
  const declineRequest = useCommand('declineSessionRequest', { successMessage: 'Request declined' });
  const input = { sessionId: session.id, userId };

  return (
    <View>
      <SessionPlayerRow userId={userId} sport={session.sport} />
      <Row gap={8} style={styles.answers}>
        <Button
          isSmall
          isFlexible
          label="Decline"
          variant="secondary"
          isBusy={declineRequest.isPending}
          onPress={() => declineRequest.mutate(input)}
        />
        <Button
          isSmall
          isFlexible
          label="Approve"
          isBusy={approveRequest.isPending}
          onPress={() => approveRequest.mutate(input)}
        />
      </Row>
    </View>
  );
}

/** The creator's list of players who are outside the level range and have asked to join. */
export function LevelRequestsSection({ session }: { session: OpenSession }): ReactElement | null {
  if (session.requesterIds.length === 0) return null;

  return (
    <Section label="Asking to join">
      <ListCard>
        {session.requesterIds.map((userId) => (
          <LevelRequest key={userId} session={session} userId={userId} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ answers: { paddingHorizontal: 14, paddingBottom: 14 } });
