import { z } from 'zod';

import { LIMITS } from './limits';
import { MATCH_FORMATS, SPORTS } from './sports';
import { formatCount } from './text';

/** A document id. The pattern excludes slashes, so an id cannot address another path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

export const instantSchema = z
  .number()
  .int()
  .min(0, 'Choose a later date.')
  .max(Date.UTC(2200, 0), 'Choose an earlier date.');

export const sportSchema = z.enum(SPORTS);

export const matchFormatSchema = z.enum(MATCH_FORMATS);

/** Returns a schema for trimmed, possibly empty text whose error message names `maxLength`. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatCount(maxLength, 'character')}.`);
}

/** A possibly empty name, title or place on one line. Add `.min(1, message)` to require it. */
export const nameSchema = createTextSchema(LIMITS.nameLength).overwrite((text) => text.replace(/\s+/g, ' '));

/** A possibly empty message, post, comment or coach question. */
export const messageTextSchema = createTextSchema(LIMITS.messageLength);

/** Returns the player-facing reason why `value` fails `schema`, or null if it passes. */
export function getValidationMessage(schema: z.ZodType, value: unknown): string | null {
  return schema.safeParse(value).error?.issues[0]?.message ?? null;
}
