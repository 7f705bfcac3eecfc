import {
  ACTIVITY_TYPE_NAMES,
  type ActivityStatus,
  type ActivitySummary,
  formatScore,
  getRatingDifference,
  SPORT_NAMES,
} from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useNow } from '../../hooks/useNow';
import { useTeamName } from '../../hooks/users';
import { formatDay, formatDuration } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';
import { SportIcon } from '../artwork/SportIcon';
import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';
import { RatingDifferenceTag } from '../ratings/RatingDifferenceTag';
import { Tag } from '../Tag';

const STATUS_INDICATORS: Partial<Record<ActivityStatus, ReactElement>> = {
  draft: <Icon name="cloud-upload-outline" color="warning" />,
  pending: <Tag label="Pending" tone="warning" />,
  disputed: <Tag label="Disputed" tone="danger" />,
  void: <Tag label="Void" tone="neutral" />,
};

/** One of the viewer's activities, which opens its detail screen. */
export function ActivityRow({
  summary,
  ...rowProps
}: { summary: ActivitySummary } & Pick<ListRowProps, 'onPress' | 'control' | 'trailing'>): ReactElement {
  const { id, sport, type, start, durationMin, status, match } = summary;
  const navigation = useNavigation();
  const now = useNow();
  const opponentName = useTeamName(match?.opponentIds ?? [], { guests: match?.opponentGuests });

  const result = match
    ? `${match.isWin ? 'Won' : 'Lost'} ${formatScore(match)}`
    : formatDuration(durationMin);
  return (
    <ListRow
      leading={<SportIcon sport={sport} />}
      title={
        match ? `vs ${opponentName}` : `${SPORT_NAMES[sport]} ${ACTIVITY_TYPE_NAMES[type].toLowerCase()}`
      }
      subtitle={joinDetails(result, status === 'draft' ? 'Waiting to upload' : formatDay(start, now))}
      trailing={
        match?.ratingChange ? (
          <RatingDifferenceTag difference={getRatingDifference(match.ratingChange)} />
        ) : (
          STATUS_INDICATORS[status]
        )
      }
      onPress={() => navigation.navigate('ActivityDetail', { activityId: id })}
      {...rowProps}
    />
  );
}
