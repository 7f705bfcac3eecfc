import { getSessionPhase, type Instant, type OpenSession, SPORT_NAMES } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { HeroCard } from '../../../components/HeroCard';
import { Column, Row } from '../../../components/Layout';
import { formatAvailability, formatLevelRange } from '../../../components/openPlay/sessionText';
import { Tag, type TagProps } from '../../../components/Tag';
import { useUserId } from '../../../context/AccountContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useNow } from '../../../hooks/useNow';
import { RADII } from '../../../theme/layout';
import { formatDayAndTime } from '../../../utils/formatDates';
import { joinDetails } from '../../../utils/joinDetails';
import { useDistanceFormatter } from '../useDistanceFormatter';

function getStatusTag(session: OpenSession, userId: string, now: Instant): TagProps {
  const phase = getSessionPhase(session, now);
  if (phase === 'cancelled') return { label: 'CANCELLED', tone: 'onFill', icon: 'close-circle' };
  if (phase === 'started') return { label: 'STARTED', tone: 'onFill', icon: 'time' };
  if (session.players.includes(userId))
    return { label: 'YOU’RE IN', tone: 'accent', icon: 'checkmark-circle' };
  return { label: formatAvailability(session).toUpperCase(), tone: 'onFill' };
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  const isCompact = useIsCompact();

  return (
    <Column accessible aria-label={`${label}: ${value}`} gap={0}>
      <AppText variant={isCompact ? 'figureSmall' : 'figure'} color="onFill">
        {value}
      </AppText>
      <AppText variant="footnote" color="onFillMuted">
        {label}
      </AppText>
    </Column>
  );
}

export function SessionHero({ session }: { session: OpenSession }): ReactElement {
  const { sport, start, place, players, slots, seriesId } = session;
  const styles = useStyles();
  const userId = useUserId();
  const now = useNow();
  const formatDistance = useDistanceFormatter();
  const distanceText = formatDistance(session);

  return (
    <HeroCard sport={sport}>
      <Column gap={4}>
        <Row>
          <AppText variant="label" color="onFillMuted" isFlexible>
            {joinDetails(SPORT_NAMES[sport], seriesId !== null && 'Weekly')}
          </AppText>
          <Tag {...getStatusTag(session, userId, now)} />
        </Row>
        <AppText role="heading" variant="heroTitle" color="onFill">
          {formatDayAndTime(start, now)}
        </AppText>
        <AppText color="onFillMuted">{place}</AppText>
      </Column>
      <Row canWrap justify="space-between" style={styles.figures}>
        <Figure label="Players" value={`${players.length} of ${slots}`} />
        <Figure label="Level" value={formatLevelRange(session)} />
        {distanceText !== null && <Figure label="Distance" value={distanceText} />}
      </Row>
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  figures: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.input,
    backgroundColor: colors.onFillInset,
  },
}));
