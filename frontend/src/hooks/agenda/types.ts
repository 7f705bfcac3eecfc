import type { AppLink, Instant, MatchSource, MatchTeams, Sport } from '@crosscourt/domain';

import type { CommandCall } from '../../api/commands';

/** What Log activity starts from. `teamA` holds the viewer, unless an organiser records the result. */
export interface MatchPrefill extends MatchTeams {
  sport: Sport;
  source: MatchSource | null;
  start?: Instant | null;
  place?: string;
}

/** An accepted proposal or challenge, a ready fixture or a joined session, with no result yet. */
export interface UpcomingMatch extends MatchPrefill {
  source: MatchSource;
  /** The ladder's or tournament's name, "Open play" or "Friendly". */
  label: string;
  /** Null until the players have agreed on a time. */
  start: Instant | null;
  /** Empty until the players have agreed on a place. */
  place: string;
  playBy: Instant | null;
  link: AppLink;
}

/** A row of "Needs your answer". Declining and the details are on the screen that `link` opens. */
export interface PendingRequest {
  id: string;
  actorId: string;
  /** Follows the actor's first name: "challenged you". */
  predicate: string;
  detail: string;
  deadline: Instant | null;
  link: AppLink;
  action: {
    label: string;
    command: CommandCall;
    successMessage: string;
    /** The viewer is first asked for their level if they have no rating in this sport. */
    ratedSport?: Sport;
  };
}

export interface Agenda {
  upcomingMatches: UpcomingMatch[];
  requests: PendingRequest[];
}
