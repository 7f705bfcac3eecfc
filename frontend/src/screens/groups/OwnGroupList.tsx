import { type Membership, sortByKey } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EnterCodeSheet } from '../../components/groups/EnterCodeSheet';
import { GroupHero } from '../../components/groups/GroupHero';
import { Row } from '../../components/Layout';
import { PlayerAvatar } from '../../components/players/Avatar';
import { PagedList } from '../../components/screen/PagedList';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { EmptyState } from '../../components/states/EmptyState';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { useFirstGroupMembers, useGroup, useOwnMemberships } from '../../hooks/groups';
import { useIsOnline } from '../../hooks/useNetwork';
import { SPORT_COLORS } from '../../theme/colors';
import { RADII } from '../../theme/layout';
import { JoinByCodeCard } from './JoinByCodeCard';
import { Notice } from '../../components/Notice';

const AVATAR_SIZE = 30;
const AVATAR_OVERLAP = 6;

const CARD_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={136} radius={RADII.hero} />
  </Skeleton>
);

function OwnGroupCard({ membership: { groupId, role } }: { membership: Membership }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: group } = useGroup(groupId);
  const firstMembers = useFirstGroupMembers(groupId);

  if (!group) {
    if (isOnline) return CARD_SKELETON;
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        message="This group will load when you’re back online."
      />
    );
  }

  const borderColor = SPORT_COLORS[group.sport ?? 'tennis'];
  return (
    <GroupHero
      group={group}
      tagLabel={role === 'admin' ? 'Organiser' : undefined}
      onPress={() => navigation.navigate('Group', { groupId })}
      avatars={
        <Row gap={0} style={styles.avatars}>
          {firstMembers.map(({ userId }) => (
            <View key={userId} style={[styles.avatar, { borderColor }]}>
              <PlayerAvatar userId={userId} size={AVATAR_SIZE} />
            </View>
          ))}
        </Row>
      }
    />
  );
}

export function OwnGroupList({ onDiscover }: { onDiscover: () => void }): ReactElement {
  const showSheet = useShowSheet();
  const membershipsQuery = useOwnMemberships();
  const memberships = membershipsQuery.data && sortByKey(membershipsQuery.data, ({ joinedAt }) => joinedAt);

  return (
    <PagedList
      hasFloatingButton
      query={{ ...membershipsQuery, data: memberships }}
      header={memberships?.length !== 0 && <JoinByCodeCard />}
      renderItem={(membership) => <OwnGroupCard membership={membership} />}
      skeleton={CARD_SKELETON}
      empty={
        <EmptyState
          icon="people"
          title="Join your club"
          message="A group has its own feed, ladders and tournaments. Find yours, or start one."
        >
          <Button label="Find a group" variant="tinted" onPress={onDiscover} />
          <Button
            label="Join with a code"
            variant="secondary"
            onPress={() => showSheet(<EnterCodeSheet />)}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  avatars: { minHeight: AVATAR_SIZE + 4, paddingRight: AVATAR_OVERLAP },
  avatar: { marginRight: -AVATAR_OVERLAP, borderWidth: 2, borderRadius: AVATAR_SIZE },
});
