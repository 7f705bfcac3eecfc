import {
  type CommandName,
  type CommandOutput,
  type CommandRequest,
  DAY_MS,
  HOUR_MS,
  type Instant,
  SECOND_MS,
} from '@crosscourt/domain';

import type { ServerContext } from '../../backend/src/core/context';
import { executeCommand } from '../../backend/src/executeCommand';

/** One event of the demo club's history. Steps run in order of `time`, which becomes `context.now`. */
export interface SeedStep {
  time: Instant;
  run: (context: ServerContext) => Promise<unknown>;
}

export function getHoursAgo(hourCount: number): Instant {
  return Math.round(Date.now() - hourCount * HOUR_MS);
}

/** Returns the local time `hour`:`minute` on the day `dayOffset` days from today. */
export function getDayTime(dayOffset: number, hour: number, minute = 0): Instant {
  return new Date(Date.now() + dayOffset * DAY_MS).setHours(hour, minute, 0, 0);
}

export function runCommandAs<Name extends CommandName>(
  context: ServerContext,
  userId: string,
  name: Name,
  input: CommandRequest<Name>,
): Promise<CommandOutput<Name>> {
  return executeCommand(
    { ...context, userId, authTimeSeconds: Math.floor(context.now / SECOND_MS) },
    name,
    input,
  );
}

export function createCommandStep<Name extends CommandName>(
  time: Instant,
  userId: string,
  name: Name,
  input: CommandRequest<Name>,
): SeedStep {
  return { time, run: (context) => runCommandAs(context, userId, name, input) };
}
