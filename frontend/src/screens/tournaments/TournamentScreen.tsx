import { type AppLink, findTournamentEntry, hasTournamentStarted } from '@crosscourt/domain';
import { type ReactElement, useState } from 'react';

import { Bracket } from './bracket/Bracket';
import { ChampionBanner } from './ChampionBanner';
import { EntrantList } from './entrants/EntrantList';
import { EntryFooter } from './entrants/EntryFooter';
import { EntryNotices } from './entrants/EntryNotices';
import { FixtureList } from './fixtures/FixtureList';
import { ResultFooter } from './fixtures/ResultFooter';
import type { TournamentProps } from './props';
import { Standings } from './standings/Standings';
import { TournamentActions } from './TournamentActions';
import { buildOptions } from '../../components/Chip';
import { HeroCard } from '../../components/HeroCard';
import { LinkTargetBoundary } from '../../components/links/LinkTargetBoundary';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DetailSkeleton } from '../../components/states/Skeleton';
import { TournamentHeading } from '../../components/tournaments/TournamentHeading';
import { useTournament } from '../../hooks/tournaments';
import type { RootScreenProps } from '../../navigation/routes';

type TournamentTab = 'overview' | 'matches' | 'entrants';

function TournamentHero({ tournament }: TournamentProps): ReactElement {
  const champion = findTournamentEntry(tournament, tournament.championEntryId);

  return (
    <HeroCard sport={tournament.sport}>
      <TournamentHeading tournament={tournament} />
      {champion && <ChampionBanner tournament={tournament} champion={champion} />}
    </HeroCard>
  );
}

function UpcomingTournament({ tournament }: TournamentProps): ReactElement {
  const header = (
    <>
      <TournamentHero tournament={tournament} />
      <EntryNotices tournament={tournament} />
    </>
  );

  return (
    <>
      <EntrantList tournament={tournament} header={header} />
      <EntryFooter tournament={tournament} />
    </>
  );
}

function StartedTournament({ tournament }: TournamentProps): ReactElement {
  const [tab, setTab] = useState<TournamentTab>('overview');
  const isRoundRobin = tournament.format === 'round_robin';

  const tabOptions = buildOptions({
    overview: isRoundRobin ? 'Standings' : 'Draw',
    matches: 'Matches',
    entrants: 'Entrants',
  });
  const TabView = {
    overview: isRoundRobin ? Standings : Bracket,
    matches: FixtureList,
    entrants: EntrantList,
  }[tab];
  const header = (
    <>
      <TournamentHero tournament={tournament} />
      <SegmentedControl options={tabOptions} value={tab} onChange={setTab} />
    </>
  );

  return (
    <>
      <TabView tournament={tournament} header={header} />
      <ResultFooter tournament={tournament} />
    </>
  );
}

export function TournamentScreen({ route }: RootScreenProps<'Tournament'>): ReactElement {
  const link: AppLink = { type: 'tournament', id: route.params.tournamentId };
  const tournamentQuery = useTournament(link.id);
  const loadedTournament = tournamentQuery.data;

  return (
    <Screen>
      <ScreenHeader title="Tournament">
        {loadedTournament && <TournamentActions tournament={loadedTournament} />}
      </ScreenHeader>
      <LinkTargetBoundary link={link} query={tournamentQuery} skeleton={<DetailSkeleton />}>
        {(tournament) =>
          hasTournamentStarted(tournament) ? (
            <StartedTournament tournament={tournament} />
          ) : (
            <UpcomingTournament tournament={tournament} />
          )
        }
      </LinkTargetBoundary>
    </Screen>
  );
}
