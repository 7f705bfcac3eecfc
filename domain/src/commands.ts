import type { z } from 'zod';

import { accountCommands } from './account/commands';
import { activityCommands } from './activities/commands';
import { contactCommands } from './contacts/commands';
import { DomainError } from './errors';
import { feedCommands } from './feed/commands';
import { groupCommands } from './groups/commands';
import { healthCommands } from './health/commands';
import { ladderCommands } from './ladders/commands';
import { linkCommands } from './links/commands';
import { messageCommands } from './messages/commands';
import { moderationCommands } from './moderation/commands';
import { openPlayCommands } from './openPlay/commands';
import { tournamentCommands } from './tournaments/commands';
import { userCommands } from './users/commands';

/**
 * Every command that the `runCommand` callable accepts, with its `input` schema and, if it returns a
 * value, its `output` schema. The callable protocol sends `undefined` as `null`, so inputs use
 * `.nullable()` and never `.optional()`.
 */
export const COMMANDS = {
  ...accountCommands,
  ...activityCommands,
  ...contactCommands,
  ...feedCommands,
  ...groupCommands,
  ...healthCommands,
  ...ladderCommands,
  ...linkCommands,
  ...messageCommands,
  ...moderationCommands,
  ...openPlayCommands,
  ...tournamentCommands,
  ...userCommands,
};

type Commands = typeof COMMANDS;

export type CommandName = keyof Commands;

/** What the app sends. */
export type CommandRequest<Name extends CommandName> = z.input<Commands[Name]['input']>;

/** What a handler receives, after validation. */
export type CommandInput<Name extends CommandName> = z.output<Commands[Name]['input']>;

export type CommandOutput<Name extends CommandName> = Commands[Name] extends { output: infer Schema }
  ? z.output<Schema>
  : void;

const DEFAULT_INPUT_MESSAGE = 'Check what you entered and try again.';

/** Parses `input`, or throws an `invalid_input` error whose details hold a message for the player. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, { error: () => DEFAULT_INPUT_MESSAGE });
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  throw new DomainError(
    'invalid_input',
    `input field "${issue?.path.join('.')}" failed check ${issue?.code}`,
    {
      userMessage: issue?.message,
    },
  );
}
