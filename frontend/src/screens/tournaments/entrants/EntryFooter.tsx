import { MIN_TOURNAMENT_ENTRY_COUNT } from '@crosscourt/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { EntryButton } from './EntryButton';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Footer } from '../../../components/screen/Footer';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { formatEntryCount } from '../../../components/tournaments/TournamentHeading';
import { useGroupRole, useOwnMemberships } from '../../../hooks/groups';
import { useCommand } from '../../../hooks/useCommand';
import { useOpenLink } from '../../../navigation/useOpenLink';
import type { TournamentProps } from '../props';

function OpenSheet({ tournament }: TournamentProps): ReactElement {
  const open = useCommand('openTournament', { successMessage: 'Entries are open' });

  return (
    <ConfirmSheet
      isDestructive={false}
      title="Open entries?"
      message={`${tournament.name} is announced in the group’s feed, and members can enter.`}
      confirmLabel="Open and announce"
      onConfirm={() => open.mutateAsync({ tournamentId: tournament.id })}
    />
  );
}

function StartSheet({ tournament }: TournamentProps): ReactElement {
  const start = useCommand('startTournament', { successMessage: 'The draw is made' });

  return (
    <ConfirmSheet
      isDestructive={false}
      title={`Start with ${formatEntryCount(tournament)}?`}
      message={clsx(
        'Entries close, the seeds are fixed and everyone is told who they play.',
        tournament.invitations.length > 0 && 'Pairs still waiting for an answer are left out.',
      )}
      confirmLabel="Make the draw"
      cancelLabel="Not yet"
      onConfirm={() => start.mutateAsync({ tournamentId: tournament.id })}
    />
  );
}

/** The main actions before the start, for an organiser, a member or a visitor who followed a link. */
export function EntryFooter({ tournament }: TournamentProps): ReactElement | null {
  const { groupId, state, entries } = tournament;
  const showSheet = useShowSheet();
  const openLink = useOpenLink();
  const role = useGroupRole(groupId);
  const isRoleKnown = useOwnMemberships().data !== undefined;

  if (!isRoleKnown) return null;
  if (role === null) {
    return (
      <Footer>
        <AppText variant="caption" color="textMuted" align="center">
          Only members of the group can enter.
        </AppText>
        <Button label="View the group" onPress={() => openLink({ type: 'group', id: groupId })} />
      </Footer>
    );
  }
  if (state === 'draft') {
    return (
      <Footer>
        <Button label="Open entries" onPress={() => showSheet(<OpenSheet tournament={tournament} />)} />
      </Footer>
    );
  }

  const hasEnoughEntries = entries.length >= MIN_TOURNAMENT_ENTRY_COUNT;
  return (
    <Footer>
      <Row gap={10}>
        <EntryButton tournament={tournament} isSecondary={role === 'admin'} />
        {role === 'admin' && (
          <Button
            isFlexible
            label={hasEnoughEntries ? 'Start tournament' : `Needs ${MIN_TOURNAMENT_ENTRY_COUNT} to start`}
            isDisabled={!hasEnoughEntries}
            onPress={() => showSheet(<StartSheet tournament={tournament} />)}
          />
        )}
      </Row>
    </Footer>
  );
}
