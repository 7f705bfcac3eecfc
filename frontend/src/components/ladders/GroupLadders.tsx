import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LadderCard } from './LadderCard';
import { useGroupRole } from '../../hooks/groups';
import { useGroupLadders } from '../../hooks/ladders';
import { RADII } from '../../theme/layout';
import { Button } from '../Button';
import { Footer } from '../screen/Footer';
import { PagedList } from '../screen/PagedList';
import { EmptyState } from '../states/EmptyState';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

const CARD_HEIGHT = 150;

export function GroupLadders({ groupId }: { groupId: string }): ReactElement {
  const navigation = useNavigation();
  const isAdmin = useGroupRole(groupId) === 'admin';
  const laddersQuery = useGroupLadders(groupId);

  const nextStep = isAdmin ? 'Start one and add your players.' : 'Ask an organiser to start one.';
  return (
    <>
      <PagedList
        query={laddersQuery}
        renderItem={(ladder) => <LadderCard ladder={ladder} />}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={CARD_HEIGHT} radius={RADII.hero} />
          </Skeleton>
        }
        empty={
          <EmptyState
            icon="podium"
            title="No ladders yet"
            message={`On a ladder, members challenge each other to climb. ${nextStep}`}
          />
        }
      />
      {isAdmin && (
        <Footer>
          <Button
            label="New ladder"
            icon="add"
            onPress={() => navigation.navigate('LadderForm', { groupId })}
          />
        </Footer>
      )}
    </>
  );
}
