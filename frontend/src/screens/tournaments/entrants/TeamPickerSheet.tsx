import { splitIntoChunks, TEAM_SIZES, type Tournament } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { MemberPickerSheet } from '../../../components/players/MemberPickerSheet';

export const ADD_ENTRANTS_LABELS = { singles: 'Add players', doubles: 'Add a pair' };

interface TeamPickerSheetProps {
  tournament: Pick<Tournament, 'groupId' | 'sport' | 'matchFormat' | 'entrants'>;
  onSubmit: (teams: string[][]) => unknown;
}

/** Lets an organiser pick any number of players for singles, or one pair for doubles. */
export function TeamPickerSheet({ tournament, onSubmit }: TeamPickerSheetProps): ReactElement {
  const { groupId, sport, matchFormat, entrants } = tournament;
  const isDoubles = matchFormat === 'doubles';

  return (
    <MemberPickerSheet
      title={ADD_ENTRANTS_LABELS[matchFormat]}
      groupId={groupId}
      sport={sport}
      unavailableIds={entrants}
      requiredCount={isDoubles ? TEAM_SIZES.doubles : undefined}
      submitLabel={isDoubles ? 'Enter this pair' : 'Enter these players'}
      onSubmit={(userIds) => Promise.resolve(onSubmit(splitIntoChunks(userIds, TEAM_SIZES[matchFormat])))}
    />
  );
}
