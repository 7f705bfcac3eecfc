import { SPORT_NAMES } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useUpcomingMatchText } from './useUpcomingMatchText';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import type { UpcomingMatch } from '../../hooks/agenda/types';
import { useAddToCalendar } from '../../hooks/useAddToCalendar';
import { useTeamName } from '../../hooks/users';
import { useOpenLink } from '../../navigation/useOpenLink';

const SOURCE_ACTIONS = {
  challenge: { title: 'View ladder', icon: 'podium-outline' },
  fixture: { title: 'View tournament', icon: 'trophy-outline' },
  session: { title: 'View session', icon: 'people-outline' },
  proposal: { title: 'View chat', icon: 'chatbubble-outline' },
} as const;

export function UpcomingMatchSheet({ match }: { match: UpcomingMatch }): ReactElement {
  const { sport, teamA, teamB, source, start, place, label, link } = match;
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const addToCalendar = useAddToCalendar();
  const { title, schedule } = useUpcomingMatchText(match);
  const [opponentId] = teamB;
  const opponentName = useTeamName(teamB.slice(0, 1), { isShort: true });
  const challengeId = source.type === 'challenge' ? source.challengeId : undefined;

  return (
    <ActionSheet
      title={title}
      actions={[
        {
          title: 'Record score',
          icon: 'create-outline',
          onPress: () =>
            navigation.navigate('LogActivity', { prefill: { sport, teamA, teamB, source, start, place } }),
        },
        start === null &&
          opponentId !== undefined && {
            title: 'Agree a time',
            subtitle: schedule,
            icon: 'chatbubbles-outline',
            onPress: () => navigation.navigate('Thread', { userId: opponentId, challengeId }),
          },
        start !== null && {
          title: 'Add to calendar',
          subtitle: schedule,
          icon: 'calendar-outline',
          onPress: () =>
            addToCalendar({
              title: opponentId ? `${SPORT_NAMES[sport]} ${title}` : title,
              start,
              location: place,
              notes: label,
            }),
        },
        opponentId !== undefined && {
          title: `Plan against ${opponentName}`,
          icon: 'sparkles-outline',
          onPress: () => navigation.navigate('Tabs', { screen: 'Coach', params: { opponentId, sport } }),
        },
        { ...SOURCE_ACTIONS[source.type], subtitle: label, onPress: () => openLink(link) },
      ]}
    />
  );
}
