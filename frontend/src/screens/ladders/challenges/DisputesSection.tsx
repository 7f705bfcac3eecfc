import { formatScore, type Ladder, type MatchActivity } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconSquare } from '../../../components/IconSquare';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useLadderDisputes } from '../../../hooks/ladders';
import { useTeamName } from '../../../hooks/users';
import { joinDetails } from '../../../utils/joinDetails';

function DisputeRow({ activity: { id: activityId, match } }: { activity: MatchActivity }): ReactElement {
  const navigation = useNavigation();
  const teamAName = useTeamName(match.teamA, { isShort: true });
  const teamBName = useTeamName(match.teamB, { isShort: true });
  const reason = match.dispute?.reason;

  return (
    <ListRow
      leading={<IconSquare icon="flag-outline" tone="danger" />}
      title={`${teamAName} vs ${teamBName}`}
      subtitle={joinDetails(formatScore(match), reason && `“${reason}”`)}
      onPress={() => navigation.navigate('ActivityDetail', { activityId })}
    />
  );
}

export function DisputesSection({ ladder }: { ladder: Ladder }): ReactElement | null {
  const disputes = useLadderDisputes(ladder);
  if (disputes.length === 0) return null;

  return (
    <Section label="Disputes to settle">
      <ListCard>
        {disputes.map((activity) => (
          <DisputeRow key={activity.id} activity={activity} />
        ))}
      </ListCard>
    </Section>
  );
}
