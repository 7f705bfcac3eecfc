import {
  type CommandInput,
  type CommandName,
  type CommandOutput,
  COMMANDS,
  parseInput,
} from '@crosscourt/domain';

import { COMMAND_HANDLERS } from './commandHandlers';
import { assertActiveCaller } from './core/accountState';
import type { CommandContext } from './core/context';

/** Validates `input`, checks the caller's account and runs the handler of command `name`. */
export async function executeCommand<Name extends CommandName>(
  context: CommandContext,
  name: Name,
  input: unknown,
): Promise<CommandOutput<Name>> {
  const parsedInput = parseInput(COMMANDS[name].input, input) as CommandInput<Name>;
  await assertActiveCaller(context);
  return COMMAND_HANDLERS[name](context, parsedInput);
}
