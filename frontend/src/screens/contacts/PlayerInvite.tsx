import { getFirstName } from '@crosscourt/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Column } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PlayerAvatar } from '../../components/players/Avatar';
import { formatPlayerRatings } from '../../components/players/PlayerRow';
import { Footer } from '../../components/screen/Footer';
import { ScreenIntro } from '../../components/screen/ScreenIntro';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useUserId } from '../../context/AccountContext';
import { useContactStatus } from '../../hooks/contacts';
import { useCommand } from '../../hooks/useCommand';
import { getPlayerName, useUser } from '../../hooks/users';

export function PlayerInvite({ code, userId }: { code: string; userId: string }): ReactElement {
  const navigation = useNavigation();
  const user = useUser(userId);
  const isViewer = useUserId() === userId;
  const isContact = useContactStatus(userId) === 'contact';
  const acceptInvite = useCommand('acceptInvite', { successMessage: 'Contact added' });

  const playerName = getPlayerName(user);
  const firstName = getFirstName(playerName);
  const canAccept = !isViewer && !isContact;

  return (
    <>
      <ScrollContent>
        <HeroCard sport={user?.sports[0] ?? 'tennis'} style={{ alignItems: 'center', paddingVertical: 32 }}>
          <PlayerAvatar userId={userId} size={96} />
          <Column gap={4}>
            <AppText variant="heroTitle" color="onFill" align="center">
              {playerName}
            </AppText>
            <AppText color="onFillMuted" align="center">
              {formatPlayerRatings(user)}
            </AppText>
          </Column>
        </HeroCard>
        {isViewer && (
          <Notice
            title="This is your own code"
            message="Send it to someone you play with, or let them scan it."
          />
        )}
        {isContact && (
          <Notice
            tone="success"
            icon="checkmark-circle"
            title={`You and ${firstName} are contacts`}
            message="You can pick each other when you log a match."
          />
        )}
        {canAccept && (
          <>
            <ScreenIntro
              title={`Add ${firstName}?`}
              message="You’ll be in each other’s contacts straight away."
            />
            <ListCard>
              <ListRow
                icon="tennisball-outline"
                title="Log matches together"
                subtitle="Confirmed scores move your ratings"
              />
              <ListRow
                icon="lock-closed-outline"
                tone="success"
                title="The rest stays private"
                subtitle="Your e-mail, home area and notes"
              />
            </ListCard>
          </>
        )}
      </ScrollContent>
      <Footer>
        {canAccept ? (
          <Button
            label="Add contact"
            isBusy={acceptInvite.isPending}
            onPress={() => acceptInvite.mutate({ code })}
          />
        ) : (
          <Button
            label="View profile"
            onPress={() => navigation.dispatch(StackActions.replace('PlayerProfile', { userId }))}
          />
        )}
      </Footer>
    </>
  );
}
