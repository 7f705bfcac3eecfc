import { formatOrdinal, getLadderPosition, getPlayerLadderEntry, type Ladder } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { ChallengeButton } from './ChallengeButton';
import { useUserId } from '../../context/AccountContext';
import { useSharedLadders } from '../../hooks/ladders';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useOpenLink } from '../../navigation/useOpenLink';
import { joinDetails } from '../../utils/joinDetails';
import { SportIcon } from '../artwork/SportIcon';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

function SharedLadderRow({ ladder, userId }: { ladder: Ladder; userId: string }): ReactElement {
  const openLink = useOpenLink();
  const isCompact = useIsCompact();
  const ownEntry = getPlayerLadderEntry(ladder, useUserId());
  const opponent = getPlayerLadderEntry(ladder, userId);
  const isPartner = opponent === ownEntry;

  return (
    <ListRow
      leading={!isCompact && <SportIcon sport={ladder.sport} />}
      title={ladder.name}
      subtitle={joinDetails(
        formatOrdinal(getLadderPosition(ladder, opponent.id)),
        isPartner ? 'your partner' : `you’re ${formatOrdinal(getLadderPosition(ladder, ownEntry.id))}`,
      )}
      control={!isPartner && <ChallengeButton ladder={ladder} ownEntry={ownEntry} opponent={opponent} />}
      onPress={() => openLink({ type: 'ladder', id: ladder.id })}
    />
  );
}

export function SharedLaddersSection({ userId }: { userId: string }): ReactElement | null {
  const ladders = useSharedLadders(userId);
  if (ladders.length === 0) return null;

  return (
    <Section label="Ladders you share">
      <ListCard>
        {ladders.map((ladder) => (
          <SharedLadderRow key={ladder.id} ladder={ladder} userId={userId} />
        ))}
      </ListCard>
    </Section>
  );
}
