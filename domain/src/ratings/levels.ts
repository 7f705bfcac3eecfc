import { z } from 'zod';

export const MIN_RATING = 1;
export const MAX_RATING = 7;

export const INVALID_LEVEL_MESSAGE = 'Choose a level from 1.0 to 7.0.';

export function roundRating(rating: number): number {
  // toPrecision removes binary representation error, so that 3.425 rounds up like 3.575 does.
  return Math.round(Number((rating * 100).toPrecision(12))) / 100;
}

export const levelSchema = z
  .number(INVALID_LEVEL_MESSAGE)
  .min(MIN_RATING, INVALID_LEVEL_MESSAGE)
  .max(MAX_RATING, INVALID_LEVEL_MESSAGE)
  .overwrite(roundRating);

/** Parses a typed level, which may use a decimal comma. Returns null if it is not a valid level. */
export function parseLevel(text: string): number | null {
  return levelSchema.safeParse(Number(text.replace(',', '.'))).data ?? null;
}

export function formatRating(rating: number): string {
  return rating.toFixed(2);
}
