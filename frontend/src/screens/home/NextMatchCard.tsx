import type { Instant } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { UpcomingMatchSheet } from './UpcomingMatchSheet';
import { useUpcomingMatchText } from './useUpcomingMatchText';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { Tag } from '../../components/Tag';
import { createThemedStyles } from '../../context/ThemeContext';
import { useViewer } from '../../context/ViewerContext';
import type { UpcomingMatch } from '../../hooks/agenda/types';
import { useCoachReminder } from '../../hooks/notes';
import { useNow } from '../../hooks/useNow';
import { RADII } from '../../theme/layout';
import { formatInterval, formatTimeLeft } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';

function formatCountdown({ start, playBy }: UpcomingMatch, now: Instant): string {
  if (start !== null) return start > now ? `In ${formatInterval(start - now)}` : 'Add score';
  return playBy === null ? 'Ready' : formatTimeLeft(playBy, now);
}

export function NextMatchCard({ match }: { match: UpcomingMatch }): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const showSheet = useShowSheet();
  const { title, schedule } = useUpcomingMatchText(match);
  const reminder = useCoachReminder(match.teamB);

  return (
    <HeroCard sport={match.sport} onPress={() => showSheet(<UpcomingMatchSheet match={match} />)}>
      <Column gap={4}>
        <Row>
          <AppText variant="label" color="onFillMuted" numberOfLines={2} isFlexible>
            {joinDetails('Next match', match.label)}
          </AppText>
          <Tag tone="accent" label={formatCountdown(match, now).toUpperCase()} />
        </Row>
        <AppText variant="heroTitle" color="onFill" numberOfLines={2}>
          {title}
        </AppText>
        <AppText color="onFillMuted">{schedule}</AppText>
      </Column>
      {reminder && (
        <Row gap={8} style={styles.reminder}>
          <Icon name="sparkles" size={18} color="accent" />
          <AppText variant="caption" color="onFill" numberOfLines={2} isFlexible>
            <AppText variant="captionStrong" color="onFill">
              Coach reminder:{' '}
            </AppText>
            {reminder.summary}
          </AppText>
        </Row>
      )}
    </HeroCard>
  );
}

export function NoMatchCard(): ReactElement {
  const navigation = useNavigation();
  const [sport = 'tennis'] = useViewer().sports;

  return (
    <HeroCard sport={sport}>
      <Column gap={4}>
        <AppText variant="label" color="onFillMuted">
          Next match
        </AppText>
        <AppText variant="heroTitle" color="onFill">
          Ready for a game?
        </AppText>
        <AppText color="onFillMuted">Join a session nearby, or ask someone at your level.</AppText>
      </Column>
      <Row gap={8} canWrap>
        <Button
          isSmall
          variant="accent"
          label="Find a game"
          onPress={() => navigation.navigate('Tabs', { screen: 'Play' })}
        />
        <Button
          isSmall
          variant="onFill"
          label="Find players"
          onPress={() => navigation.navigate('FindPlayers')}
        />
      </Row>
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  reminder: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADII.input,
    backgroundColor: colors.onFillInset,
  },
}));
