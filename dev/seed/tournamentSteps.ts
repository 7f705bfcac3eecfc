import {
  type CommandRequest,
  getFixtureTeams,
  getTournamentDate,
  hasSameTeams,
  HOUR_MS,
  type Instant,
  type TournamentSettings,
} from '@crosscourt/domain';

import { DEMO_GROUP_ID } from './demoClub';
import type { MatchDescription } from './matchInput';
import { createLogMatchStep } from './matchSteps';
import { createCommandStep, getDayTime, type SeedStep } from './steps';
import type { ServerContext } from '../../backend/src/core/context';

/** Returns the dates of a tournament whose first and last days are the given number of days from today. */
export function getTournamentDates(
  startDayOffset: number,
  endDayOffset: number,
): Pick<TournamentSettings, 'startDate' | 'endDate'> {
  return {
    startDate: getTournamentDate(getDayTime(startDayOffset, 12)),
    endDate: getTournamentDate(getDayTime(endDayOffset, 12)),
  };
}

export function createNewTournamentStep(
  time: Instant,
  input: Omit<CommandRequest<'createTournament'>, 'groupId'>,
): SeedStep {
  return createCommandStep(time, 'sofia', 'createTournament', { ...input, groupId: DEMO_GROUP_ID });
}

/** Returns the steps that log and confirm `match` as the result of the fixture between its teams. */
export function createFixtureSteps(tournamentId: string, match: MatchDescription): SeedStep[] {
  const { activityId, start, teamB } = match;

  // Seeds follow the ratings at the start, so a fixture's id is known only when the step runs.
  async function logResult(context: ServerContext): Promise<unknown> {
    const tournament = (await context.collections.tournaments.doc(tournamentId).get()).data();
    const fixture = tournament?.fixtures.find((candidate) =>
      hasSameTeams(getFixtureTeams(tournament, candidate), match),
    );
    if (!fixture) throw new Error(`tournament ${tournamentId} has no fixture for activity ${activityId}`);

    const source = { type: 'fixture', tournamentId, fixtureId: fixture.id } as const;
    return createLogMatchStep({ ...match, source }).run(context);
  }

  return [
    { time: start + 2 * HOUR_MS, run: logResult },
    createCommandStep(start + 3 * HOUR_MS, teamB[0] ?? '', 'confirmMatch', { activityId, revision: 1 }),
  ];
}
