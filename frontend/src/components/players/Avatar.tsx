import { calculateSum } from '@crosscourt/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useUser } from '../../hooks/users';
import { AVATAR_COLORS } from '../../theme/colors';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Layout';

interface AvatarProps {
  /** An empty name shows a silhouette. */
  name: string;
  photoUrl?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const initials = name.split(' ').flatMap((word) => /\p{L}/u.exec(word) ?? []);
  return (initials.length > 1 ? [initials[0], initials.at(-1)] : initials).join('').toUpperCase();
}

function getAvatarColors(name: string): (typeof AVATAR_COLORS)[number] {
  const checksum = calculateSum([...name].map((character) => character.charCodeAt(0)));
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}

export function Avatar({ name, photoUrl, size = 40 }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const initials = getInitials(name);
  const { foreground, background } = getAvatarColors(name);

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        overflow: 'hidden',
        backgroundColor: initials ? background : colors.surfaceMuted,
      }}
    >
      {initials ? (
        <AppText
          variant="tag"
          allowFontScaling={false}
          style={{ color: foreground, fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="person" size={size * 0.46} color="textMuted" />
      )}
      {photoUrl ? <Image source={photoUrl} recyclingKey={photoUrl} style={StyleSheet.absoluteFill} /> : null}
    </Column>
  );
}

export function PlayerAvatar({ userId, size }: { userId: string; size?: number }): ReactElement {
  const user = useUser(userId);
  return <Avatar name={user?.name ?? ''} photoUrl={user?.photoUrl} size={size} />;
}
