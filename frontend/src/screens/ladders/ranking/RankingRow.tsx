import {
  findOpenChallenge,
  getAwayUntil,
  getRecentMovement,
  type Instant,
  isInChallengeRange,
  type Ladder,
  type LadderEntry,
} from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { EntryRow } from './EntryRow';
import { ChallengeButton } from '../../../components/ladders/ChallengeButton';
import { formatShortDate } from '../../../components/ladders/ladderText';
import { ListCard } from '../../../components/ListCard';
import { PlayerRow } from '../../../components/players/PlayerRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet, useShowSheet } from '../../../components/sheets/SheetHost';
import type { TagProps } from '../../../components/Tag';
import { useOpenLink } from '../../../navigation/useOpenLink';
import { getChallengeTag } from '../challenges/challengeText';

interface RankingRowProps {
  ladder: Ladder;
  entry: LadderEntry;
  position: number;
  ownEntry: LadderEntry | undefined;
  now: Instant;
}

function getEntryStatus(ladder: Ladder, entry: LadderEntry, now: Instant): TagProps | undefined {
  const awayUntil = getAwayUntil(entry, now);
  if (awayUntil !== null)
    return { label: `Back ${formatShortDate(awayUntil)}`, tone: 'neutral', icon: 'airplane' };

  const challenge = findOpenChallenge(ladder, entry.id);
  if (challenge?.state === 'pending')
    return { label: challenge.challengerId === entry.id ? 'Challenging' : 'Challenged', tone: 'warning' };
  return challenge && getChallengeTag(challenge);
}

/** The viewer's current opponent shows the state of their challenge instead of a button. */
function hasChallengeButton(ladder: Ladder, ownEntry: LadderEntry, entry: LadderEntry): boolean {
  const isCurrentOpponent = findOpenChallenge(ladder, ownEntry.id)?.challengedId === entry.id;
  return ladder.active && isInChallengeRange(ladder, ownEntry, entry) && !isCurrentOpponent;
}

function PairSheet({ ladder, entry }: Pick<RankingRowProps, 'ladder' | 'entry'>): ReactElement {
  const closeSheet = useCloseSheet();
  const openLink = useOpenLink();

  function openProfile(id: string): void {
    closeSheet();
    openLink({ type: 'profile', id });
  }

  return (
    <Sheet title="In this pair">
      <ListCard>
        {entry.playerIds.map((userId) => (
          <PlayerRow key={userId} userId={userId} sport={ladder.sport} onPress={() => openProfile(userId)} />
        ))}
      </ListCard>
    </Sheet>
  );
}

export function RankingRow({ ladder, entry, position, ownEntry, now }: RankingRowProps): ReactElement {
  const openLink = useOpenLink();
  const showSheet = useShowSheet();
  const isTarget = ownEntry !== undefined && hasChallengeButton(ladder, ownEntry, entry);

  function openEntry(): void {
    const [playerId, partnerId] = entry.playerIds;
    if (partnerId) showSheet(<PairSheet ladder={ladder} entry={entry} />);
    else if (playerId) openLink({ type: 'profile', id: playerId });
  }

  return (
    <EntryRow
      entry={entry}
      position={position}
      movement={getRecentMovement(entry, now)}
      status={isTarget ? undefined : getEntryStatus(ladder, entry, now)}
      control={isTarget && <ChallengeButton ladder={ladder} ownEntry={ownEntry} opponent={entry} />}
      onPress={openEntry}
    />
  );
}
