import type { Fixture, Tournament } from '@crosscourt/domain';
import type { ReactNode } from 'react';

export interface TournamentProps {
  tournament: Tournament;
}

export interface TournamentViewProps extends TournamentProps {
  /** The hero card and tabs, which scroll with the view's content. */
  header: ReactNode;
}

export interface FixtureProps extends TournamentProps {
  fixture: Fixture;
}
