import { type Activity, ACTIVITY_TYPE_NAMES, type ActivityStatus, SPORT_NAMES } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { Scoreboard } from '../../../components/activities/Scoreboard';
import { AppText } from '../../../components/AppText';
import { HeroCard } from '../../../components/HeroCard';
import { Row } from '../../../components/Layout';
import { Tag, type TagProps } from '../../../components/Tag';
import { formatDate, formatDuration, formatTime } from '../../../utils/formatDates';
import { joinDetails } from '../../../utils/joinDetails';

const STATUS_TAGS: Record<ActivityStatus, TagProps> = {
  draft: { label: 'SAVED', tone: 'onFill', icon: 'phone-portrait-outline' },
  pending: { label: 'PENDING', tone: 'onFill', icon: 'time' },
  confirmed: { label: 'CONFIRMED', tone: 'accent', icon: 'checkmark-circle' },
  disputed: { label: 'DISPUTED', tone: 'onFill', icon: 'alert-circle' },
  void: { label: 'VOID', tone: 'onFill', icon: 'close-circle' },
};

export function ActivityHero({ activity }: { activity: Activity }): ReactElement {
  const { sport, type, start, durationMin, location, status, match, competitionName } = activity;
  const category = competitionName ?? (match ? 'Friendly' : ACTIVITY_TYPE_NAMES[type]);

  return (
    <HeroCard sport={sport}>
      <Row>
        <AppText variant="label" color="onFillMuted" numberOfLines={2} isFlexible>
          {joinDetails(SPORT_NAMES[sport], category)}
        </AppText>
        {match && <Tag {...STATUS_TAGS[status]} />}
      </Row>
      {match ? (
        <Scoreboard match={match} />
      ) : (
        <AppText variant="figureDisplay" color="accent">
          {formatDuration(durationMin)}
        </AppText>
      )}
      <AppText variant="caption" color="onFillMuted">
        {joinDetails(
          `${formatDate(start)}, ${formatTime(start)}`,
          match && formatDuration(durationMin),
          location,
        )}
      </AppText>
    </HeroCard>
  );
}
