import type { ReactElement } from 'react';

import { EditTournamentForm } from './form/EditTournamentForm';
import { NewTournamentForm } from './form/NewTournamentForm';
import { LinkTargetBoundary } from '../../components/links/LinkTargetBoundary';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ListSkeleton } from '../../components/states/Skeleton';
import { useTournament } from '../../hooks/tournaments';
import type { RootScreenProps } from '../../navigation/routes';

function TournamentEditor({ tournamentId }: { tournamentId: string }): ReactElement {
  const tournamentQuery = useTournament(tournamentId);

  return (
    <LinkTargetBoundary
      link={{ type: 'tournament', id: tournamentId }}
      query={tournamentQuery}
      skeleton={<ListSkeleton />}
    >
      {(tournament) => <EditTournamentForm tournament={tournament} />}
    </LinkTargetBoundary>
  );
}

export function TournamentFormScreen({ route }: RootScreenProps<'TournamentForm'>): ReactElement {
  const { groupId, tournamentId } = route.params;

  return (
    <Screen>
      <ScreenHeader isModal title={tournamentId ? 'Edit tournament' : 'New tournament'} />
      {tournamentId ? (
        <TournamentEditor tournamentId={tournamentId} />
      ) : (
        <NewTournamentForm groupId={groupId} />
      )}
    </Screen>
  );
}
