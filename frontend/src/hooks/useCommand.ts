import type { CommandName, CommandOutput, CommandRequest } from '@crosscourt/domain';

import { type Mutation, type MutationOptions, useOnlineMutation } from './useOnlineMutation';
import { runCommand } from '../api/commands';
import { useServices } from '../context/ServicesContext';

export function useCommand<Name extends CommandName>(
  name: Name,
  options?: MutationOptions<CommandRequest<Name>, CommandOutput<Name>>,
): Mutation<CommandRequest<Name>, CommandOutput<Name>> {
  const { firebase } = useServices();
  return useOnlineMutation((input) => runCommand(firebase, name, input), options);
}
