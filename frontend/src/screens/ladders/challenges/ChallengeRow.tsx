import type { Challenge, Ladder } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ChallengeDetails } from './ChallengeDetails';
import { formatNextStep, getChallengeTag } from './challengeText';
import { ListRow } from '../../../components/ListRow';
import { TeamAvatar } from '../../../components/players/TeamAvatar';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet, useShowSheet } from '../../../components/sheets/SheetHost';
import { Tag } from '../../../components/Tag';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useNow } from '../../../hooks/useNow';
import { useTeamName } from '../../../hooks/users';
import { formatDay } from '../../../utils/formatDates';
import { joinDetails } from '../../../utils/joinDetails';

interface ChallengeRowProps {
  ladder: Ladder;
  challenge: Challenge;
}

function ChallengeSheet(props: ChallengeRowProps): ReactElement {
  const closeSheet = useCloseSheet();

  return (
    <Sheet title="Open challenge">
      <ChallengeDetails {...props} onAdminAction={closeSheet} />
    </Sheet>
  );
}

/** An open challenge leads to its details, and a played one to its match. */
export function ChallengeRow({ ladder, challenge }: ChallengeRowProps): ReactElement {
  const { challengerPlayerIds, challengedPlayerIds, winnerId, closedAt, activityId } = challenge;
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const isCompact = useIsCompact();
  const now = useNow();

  const [firstTeam, secondTeam] =
    winnerId === challenge.challengedId
      ? [challengedPlayerIds, challengerPlayerIds]
      : [challengerPlayerIds, challengedPlayerIds];
  const firstName = useTeamName(firstTeam, { isShort: true, isViewerNamed: true });
  const secondName = useTeamName(secondTeam, { isShort: true, isViewerNamed: true });
  const rowProps = {
    leading: !isCompact && <TeamAvatar userIds={firstTeam} />,
    title: `${firstName} ${winnerId === null ? 'vs' : 'beat'} ${secondName}`,
    trailing: <Tag {...getChallengeTag(challenge)} />,
  };

  if (closedAt === null) {
    return (
      <ListRow
        {...rowProps}
        subtitle={formatNextStep(challenge)}
        onPress={() => showSheet(<ChallengeSheet ladder={ladder} challenge={challenge} />)}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(challenge.scoreText, formatDay(closedAt, now))}
      onPress={activityId === null ? undefined : () => navigation.navigate('ActivityDetail', { activityId })}
    />
  );
}
