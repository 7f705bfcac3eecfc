import type { Membership } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupHero } from '../../components/groups/GroupHero';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PlayerAvatar } from '../../components/players/Avatar';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { useFirstGroupMembers, useGroup } from '../../hooks/groups';
import { useIsOnline } from '../../hooks/useNetwork';
import { SPORT_COLORS } from '../../theme/colors';
import { RADII } from '../../theme/layout';

const AVATAR_SIZE = 30;
const AVATAR_BORDER_WIDTH = 2;
const AVATAR_OVERLAP = 6;

export function GroupCardSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={136} radius={RADII.hero} />
    </Skeleton>
  );
}

export function OwnGroupCard({ membership: { groupId, role } }: { membership: Membership }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: group } = useGroup(groupId);
  const firstMembers = useFirstGroupMembers(groupId);

  if (!group) {
    if (isOnline) return <GroupCardSkeleton />;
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

const styles = StyleSheet.create({
  avatars: { minHeight: AVATAR_SIZE + 2 * AVATAR_BORDER_WIDTH, paddingRight: AVATAR_OVERLAP },
  avatar: { marginRight: -AVATAR_OVERLAP, borderWidth: AVATAR_BORDER_WIDTH, borderRadius: AVATAR_SIZE },
});
