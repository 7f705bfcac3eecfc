import {
  formatRating,
  getEntryFixtures,
  getTournamentRoundName,
  hasTournamentStarted,
  type Tournament,
  type TournamentEntry,
} from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { EntrantSheet } from './EntrantSheet';
import { SeedsHeading } from './SeedsHeading';
import { PagedList } from '../../../components/screen/PagedList';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { EmptyState } from '../../../components/states/EmptyState';
import { useUserId } from '../../../context/AccountContext';
import { createLoadedQuery } from '../../../hooks/useLiveQuery';
import type { TournamentViewProps } from '../props';
import { TeamRow } from '../TeamRow';

/** Returns how far `entry` has got, or its rating where there is no progress to tell. */
function describeEntry(tournament: Tournament, entry: TournamentEntry): string {
  if (entry.id === tournament.championEntryId) return 'Champion';
  if (entry.withdrawnAt !== null) return 'Withdrawn';

  const lastFixture = getEntryFixtures(tournament, entry.id).at(-1);
  if (!lastFixture || tournament.format === 'round_robin') {
    return entry.rating === null ? 'Not rated yet' : `Rated ${formatRating(entry.rating)}`;
  }

  const roundName = getTournamentRoundName(tournament, lastFixture.roundIndex).toLowerCase();
  return lastFixture.result ? `Out in the ${roundName}` : `In the ${roundName}`;
}

/** The entries in seed order. */
export function EntrantList({ tournament, header }: TournamentViewProps): ReactElement {
  const userId = useUserId();
  const showSheet = useShowSheet();

  return (
    <PagedList
      isGrouped
      query={createLoadedQuery(tournament.entries)}
      header={
        <>
          {header}
          {!hasTournamentStarted(tournament) && <SeedsHeading tournament={tournament} />}
        </>
      }
      renderItem={(entry, index) => (
        <TeamRow
          playerIds={entry.playerIds}
          seed={index + 1}
          subtitle={describeEntry(tournament, entry)}
          isHighlighted={entry.playerIds.includes(userId)}
          onPress={() => showSheet(<EntrantSheet tournament={tournament} entry={entry} />)}
        />
      )}
      empty={
        <EmptyState
          icon="people"
          sport={tournament.sport}
          title="Nobody has entered"
          message={
            tournament.state === 'draft'
              ? 'Add entrants yourself, or open entries and let members sign up.'
              : 'Be the first to enter, or share it with your friends.'
          }
        />
      }
    />
  );
}
