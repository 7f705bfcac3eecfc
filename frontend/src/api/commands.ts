import {
  type CommandName,
  type CommandOutput,
  type CommandRequest,
  COMMANDS,
  parseInput,
} from '@crosscourt/domain';
import { httpsCallable } from 'firebase/functions';

import type { FirebaseServices } from './firebaseServices';
import { awaitRequest } from './requests';
import { REQUEST_TIMEOUT_MS } from '../utils/applyTimeout';

/** A command together with its input, as a value. */
export type CommandCall = { [Name in CommandName]: { name: Name; input: CommandRequest<Name> } }[CommandName];

export async function callFunction<Result>(
  { functions }: FirebaseServices,
  functionName: string,
  data: unknown,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  const callable = httpsCallable<unknown, Result>(functions, functionName, { timeout: timeoutMs });
  // The SDK's own timeout does not cover refreshing the ID token.
  const response = await awaitRequest(callable(data), timeoutMs);
  return response.data;
}

export async function runCommand<Name extends CommandName>(
  firebase: FirebaseServices,
  name: Name,
  input: CommandRequest<Name>,
): Promise<CommandOutput<Name>> {
  // Validating here as well reports bad or oversized input without a round trip.
  parseInput(COMMANDS[name].input, input);
  return callFunction(firebase, 'runCommand', { name, input });
}
