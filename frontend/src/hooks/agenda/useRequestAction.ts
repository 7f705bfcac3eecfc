import { runCommand } from '../../api/commands';
import { useServices } from '../../context/ServicesContext';
import { type Mutation, useOnlineMutation } from '../useOnlineMutation';
import type { PendingRequest } from './types';

export function useRequestAction({
  command,
  successMessage,
}: PendingRequest['action']): Mutation<void, unknown> {
  const { firebase } = useServices();
  return useOnlineMutation<void, unknown>(() => runCommand(firebase, command.name, command.input), {
    successMessage,
  });
}
