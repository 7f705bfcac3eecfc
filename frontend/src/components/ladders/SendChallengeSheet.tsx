import {
  formatCount,
  formatOrdinal,
  getLadderPosition,
  type Ladder,
  type LadderEntry,
} from '@crosscourt/domain';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { VersusCard } from './VersusCard';
import { useCommand } from '../../hooks/useCommand';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { CoachReminderCard } from '../notes/CoachReminderCard';
import { Sheet } from '../sheets/Sheet';
import { useCloseSheet } from '../sheets/SheetHost';

export interface ChallengeTargetProps {
  ladder: Ladder;
  ownEntry: LadderEntry;
  opponent: LadderEntry;
}

export function SendChallengeSheet({ ladder, ownEntry, opponent }: ChallengeTargetProps): ReactElement {
  const closeSheet = useCloseSheet();
  const [challengeId] = useState(randomUUID);
  const sendChallenge = useCommand('sendChallenge', {
    successMessage: 'Challenge sent',
    onSuccess: closeSheet,
  });

  const ownPosition = formatOrdinal(getLadderPosition(ladder, ownEntry.id));
  const opponentPosition = formatOrdinal(getLadderPosition(ladder, opponent.id));
  return (
    <Sheet title={`Challenge for ${opponentPosition}`}>
      <VersusCard ladder={ladder} teamA={ownEntry.playerIds} teamB={opponent.playerIds} />
      <ListCard>
        <ListRow
          icon="trending-up"
          tone="success"
          title={`Win to take ${opponentPosition} and ${formatCount(ladder.winPts, 'point')}`}
          subtitle={`Lose and you stay ${ownPosition}, with ${formatCount(ladder.lossPts, 'point')} for playing.`}
        />
        <ListRow
          icon="time-outline"
          tone="warning"
          title={`They have ${formatCount(ladder.respondDays, 'day')} to answer`}
          subtitle={`Then you have ${formatCount(ladder.playDays, 'day')} to play.`}
        />
      </ListCard>
      <CoachReminderCard opponentIds={opponent.playerIds} sport={ladder.sport} />
      <Button
        label="Send challenge"
        icon="flash"
        isBusy={sendChallenge.isPending}
        onPress={() => sendChallenge.mutate({ ladderId: ladder.id, challengeId, entryId: opponent.id })}
      />
    </Sheet>
  );
}
