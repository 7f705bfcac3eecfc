import { LIMITS } from '../common';
import type { MatchOutcome, SetScore, Side } from './types';

export interface ScoreValidationError {
  code: 'no_sets' | 'too_many_sets' | 'invalid_set_score' | 'tied_set' | 'no_winner';
  /** Zero-based index of the set at fault, or null if the score as a whole is. */
  setIndex: number | null;
  /** Shown to the player. */
  message: string;
}

function isValidSetScore(value: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= LIMITS.setScore;
}

export function countSetsWon(sets: readonly SetScore[]): SetScore {
  return {
    a: sets.filter((set) => set.a > set.b).length,
    b: sets.filter((set) => set.b > set.a).length,
  };
}

/** Validates the score of an unfinished match, which may have no sets, tied sets or a trailing winner. */
export function validatePartialScore(sets: readonly SetScore[]): ScoreValidationError | null {
  if (sets.length > LIMITS.setCount) {
    return { code: 'too_many_sets', setIndex: null, message: `A match has at most ${LIMITS.setCount} sets.` };
  }

  const setIndex = sets.findIndex((set) => !isValidSetScore(set.a) || !isValidSetScore(set.b));
  if (setIndex !== -1) {
    const message = `Set ${setIndex + 1} needs two scores from 0 to ${LIMITS.setScore}.`;
    return { code: 'invalid_set_score', setIndex, message };
  }
  return null;
}

/** Validates the score of a completed match. Returns null if it is valid. */
export function validateScore(sets: readonly SetScore[]): ScoreValidationError | null {
  if (sets.length === 0) {
    return { code: 'no_sets', setIndex: null, message: 'Enter the score of at least one set.' };
  }

  const partialScoreError = validatePartialScore(sets);
  if (partialScoreError) return partialScoreError;

  const setIndex = sets.findIndex((set) => set.a === set.b);
  if (setIndex !== -1) {
    return { code: 'tied_set', setIndex, message: `Set ${setIndex + 1} is tied. Every set needs a winner.` };
  }

  const setsWon = countSetsWon(sets);
  if (setsWon.a === setsWon.b) {
    return { code: 'no_winner', setIndex: null, message: 'The sets are level. Add the deciding set.' };
  }
  return null;
}

/** Returns the side that won more of `sets`, which must pass `validateScore`. */
export function getScoreWinner(sets: readonly SetScore[]): Side {
  const setsWon = countSetsWon(sets);
  return setsWon.a > setsWon.b ? 'A' : 'B';
}

/** Returns `sets` with the games of `side` in field `a`. */
export function orientSets(sets: readonly SetScore[], side: Side): SetScore[] {
  return sets.map((set) => (side === 'A' ? set : { a: set.b, b: set.a }));
}

/** Formats a score with the games of `side` first, such as "6–4 7–5" or "2–3, retired". */
export function formatScore(
  { sets, completion }: Pick<MatchOutcome, 'sets' | 'completion'>,
  side: Side = 'A',
): string {
  const setsText = orientSets(sets, side)
    .map((set) => `${set.a}–${set.b}`)
    .join(' ');

  if (completion === 'walkover') return 'by walkover';
  if (completion === 'retired') return setsText === '' ? 'by retirement' : `${setsText}, retired`;
  return setsText;
}
