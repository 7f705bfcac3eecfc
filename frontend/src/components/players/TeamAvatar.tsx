import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, PlayerAvatar } from './Avatar';

const PAIR_SCALE = 0.68;

interface TeamAvatarProps {
  userIds: readonly string[];
  guests?: readonly string[];
  size?: number;
}

/** One avatar, or a pair's two overlapping in the same space. */
export function TeamAvatar({ userIds, guests = [], size = 40 }: TeamAvatarProps): ReactElement {
  const avatarSize = userIds.length + guests.length > 1 ? size * PAIR_SCALE : size;
  const [firstAvatar = <Avatar name="" size={size} />, secondAvatar] = [
    ...userIds.map((userId) => <PlayerAvatar key={userId} userId={userId} size={avatarSize} />),
    ...guests.map((name) => <Avatar key={name} name={name} size={avatarSize} />),
  ];

  return (
    <View style={{ width: size, height: size }}>
      {firstAvatar}
      {secondAvatar && <View style={styles.second}>{secondAvatar}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ second: { position: 'absolute', right: -2, bottom: -2 } });
