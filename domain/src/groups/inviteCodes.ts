import { z } from 'zod';

import type { Group } from './types';

/** Omits characters that are easily mistaken for another: 0 O Q, 1 I L, 2 Z, 5 S, 8 B, G and V. */
const INVITE_CODE_ALPHABET = 'ACDEFHJKMNPRTUWXY34679';
const INVITE_CODE_LENGTH = 8;

const INVITE_LINK_PATTERN = /\/invite\/([a-z0-9-]+)/i;
/** Whitespace, the hyphen, and the dashes that a phone's smart punctuation substitutes for it. */
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

/** What the holder of a code sees before accepting it. */
export type InvitePreview = { type: 'group'; group: Group } | { type: 'player'; userId: string };

/** `getRandomIndex(length)` must return a uniformly random integer from 0 to `length - 1`. */
export function generateInviteCode(getRandomIndex: (length: number) => number): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(getRandomIndex(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

/** Returns `code` in two halves, such as "K7WM-4XPA". */
export function formatInviteCode(code: string): string {
  const halfLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, halfLength)}-${code.slice(halfLength)}`;
}

function normalizeInviteCode(text: string): string {
  const code = INVITE_LINK_PATTERN.exec(text)?.[1] ?? text;
  return code.replace(SEPARATOR_PATTERN, '').toUpperCase();
}

/** Accepts a typed code, or any text that contains an invite link, and outputs the stored form. */
export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeInviteCode)
  .regex(
    new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
    `A code has ${INVITE_CODE_LENGTH} letters and numbers. You can also paste an invite link.`,
  );
