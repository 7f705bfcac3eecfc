import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TournamentCard } from './TournamentCard';
import { useGroupTournaments, useIsOrganiser } from '../../hooks/tournaments';
import { Button } from '../Button';
import { Footer } from '../screen/Footer';
import { PagedList } from '../screen/PagedList';
import { EmptyState } from '../states/EmptyState';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

const CARD_HEIGHT = 104;

export function GroupTournaments({ groupId }: { groupId: string }): ReactElement {
  const navigation = useNavigation();
  const isOrganiser = useIsOrganiser(groupId);
  const tournamentsQuery = useGroupTournaments(groupId);

  const emptyMessage = isOrganiser
    ? 'Run a knock-out or a round robin. Members enter themselves, and the draw is made for you.'
    : 'When an organiser opens one, you can enter it here. It’s announced in the feed too.';
  return (
    <>
      <PagedList
        query={tournamentsQuery}
        renderItem={(tournament) => <TournamentCard tournament={tournament} />}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={CARD_HEIGHT} />
            <SkeletonBlock height={CARD_HEIGHT} />
          </Skeleton>
        }
        empty={<EmptyState icon="trophy" title="No tournaments yet" message={emptyMessage} />}
      />
      {isOrganiser && (
        <Footer>
          <Button
            icon="add"
            label="New tournament"
            onPress={() => navigation.navigate('TournamentForm', { groupId })}
          />
        </Footer>
      )}
    </>
  );
}
