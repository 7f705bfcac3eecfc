import { getTournamentRoundCount } from './fixtures';
import type { Fixture, Tournament } from './types';

/** The last rounds of a knock-out, indexed by the number of rounds that follow. */
const CLOSING_ROUNDS = [
  { roundName: 'Final', fixtureName: 'Final' },
  { roundName: 'Semi-finals', fixtureName: 'Semi-final' },
  { roundName: 'Quarter-finals', fixtureName: 'Quarter-final' },
];

function getRoundNames(tournament: Tournament, roundIndex: number): (typeof CLOSING_ROUNDS)[number] {
  const laterRoundCount = getTournamentRoundCount(tournament) - roundIndex - 1;
  const isElimination = tournament.format === 'single_elimination';

  const closingRound = isElimination ? CLOSING_ROUNDS[laterRoundCount] : undefined;
  const roundName = isElimination ? `Round of ${2 ** (laterRoundCount + 1)}` : `Round ${roundIndex + 1}`;
  return closingRound ?? { roundName, fixtureName: `${roundName} match` };
}

/** "Round of 16", "Semi-finals" or, in a round robin, "Round 2". */
export function getTournamentRoundName(tournament: Tournament, roundIndex: number): string {
  return getRoundNames(tournament, roundIndex).roundName;
}

/** "Round of 16 match", "Semi-final" or, in a round robin, "Round 2 match". */
export function getFixtureName(tournament: Tournament, { roundIndex }: Fixture): string {
  return getRoundNames(tournament, roundIndex).fixtureName;
}
