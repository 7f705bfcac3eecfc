import type { Sport } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PlayerRow } from '../../../components/players/PlayerRow';
import { Tag, type TagProps } from '../../../components/Tag';
import { useUserId } from '../../../context/AccountContext';

interface SessionPlayerRowProps {
  userId: string;
  sport: Sport;
  tag?: TagProps;
}

export function SessionPlayerRow({ userId, sport, tag }: SessionPlayerRowProps): ReactElement {
  const navigation = useNavigation();
  const viewerId = useUserId();

  return (
    <PlayerRow
      userId={userId}
      sport={sport}
      isHighlighted={userId === viewerId}
      trailing={tag && <Tag {...tag} />}
      onPress={() => navigation.navigate('PlayerProfile', { userId })}
    />
  );
}
