import { countSetsWon, LIMITS, type SetScore } from '@crosscourt/domain';

/** The text of the score grid's cells in order of entry: set 1 side A, set 1 side B, set 2 side A, … */
export type ScoreCells = string[];

export const CELLS_PER_SET = 2;

const EMPTY_SET: ScoreCells = ['', ''];

export const EMPTY_SCORE_CELLS: ScoreCells = [...EMPTY_SET, ...EMPTY_SET];

export function buildScoreCells(sets: SetScore[]): ScoreCells {
  return sets.length === 0 ? EMPTY_SCORE_CELLS : sets.flatMap(({ a, b }) => [String(a), String(b)]);
}

function parseCell(text = ''): number {
  return text === '' ? NaN : Number(text);
}

/** Skips sets with two empty cells. A single empty cell becomes NaN, which score validation reports. */
export function parseScoreCells(cells: ScoreCells): SetScore[] {
  const sets: SetScore[] = [];
  for (let index = 0; index < cells.length; index += CELLS_PER_SET) {
    if (cells[index] || cells[index + 1])
      sets.push({ a: parseCell(cells[index]), b: parseCell(cells[index + 1]) });
  }
  return sets;
}

export function canAddSet(cells: ScoreCells): boolean {
  return cells.length < LIMITS.setCount * CELLS_PER_SET;
}

export function addSet(cells: ScoreCells): ScoreCells {
  return [...cells, ...EMPTY_SET];
}

/** Replaces one cell. If every set then has a winner and the sides are level, adds the deciding set. */
export function updateScoreCell(cells: ScoreCells, cellIndex: number, text: string): ScoreCells {
  const updatedCells = cells.map((cell, index) =>
    index === cellIndex ? text.normalize('NFKC').trim() : cell,
  );

  const setsWon = countSetsWon(parseScoreCells(updatedCells));
  const isLevel = setsWon.a === setsWon.b && (setsWon.a + setsWon.b) * CELLS_PER_SET === cells.length;
  return isLevel && canAddSet(updatedCells) ? addSet(updatedCells) : updatedCells;
}
