import { findPlayerLadderEntry, type Ladder } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { EmptyRanking } from './EmptyRanking';
import { EntryList } from './EntryList';
import { RankingRow } from './RankingRow';
import { useUserId } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useNow';

export function RankingTab({ ladder }: { ladder: Ladder }): ReactElement {
  const now = useNow();
  const ownEntry = findPlayerLadderEntry(ladder, useUserId());
  if (ladder.entries.length === 0) return <EmptyRanking ladder={ladder} />;

  return (
    <EntryList
      entries={ladder.entries}
      focusIndex={ownEntry && ladder.entries.indexOf(ownEntry)}
      renderEntry={(entry, position) => (
        <RankingRow ladder={ladder} entry={entry} position={position} ownEntry={ownEntry} now={now} />
      )}
    />
  );
}
