import type { ReactElement } from 'react';

import { EntriesEditor } from './entries/EntriesEditor';
import { EmptyRanking } from './ranking/EmptyRanking';
import { LinkTargetBoundary } from '../../components/links/LinkTargetBoundary';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ListSkeleton } from '../../components/states/Skeleton';
import { useLadder } from '../../hooks/ladders';
import type { RootScreenProps } from '../../navigation/routes';

export function LadderEntriesScreen({ route }: RootScreenProps<'LadderEntries'>): ReactElement {
  const { ladderId } = route.params;
  const ladderQuery = useLadder(ladderId);

  return (
    <Screen>
      <ScreenHeader title="Manage players" subtitle={ladderQuery.data?.name} />
      <LinkTargetBoundary
        link={{ type: 'ladder', id: ladderId }}
        query={ladderQuery}
        skeleton={<ListSkeleton />}
      >
        {(ladder) =>
          ladder.entries.length > 0 ? <EntriesEditor ladder={ladder} /> : <EmptyRanking ladder={ladder} />
        }
      </LinkTargetBoundary>
    </Screen>
  );
}
