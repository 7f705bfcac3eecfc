import { buildSearchPrefixes, type CommandInput } from '@crosscourt/domain';

import { assertGroupAdmin } from './memberships';
import { type CommandContext, runTransaction, type TransactionContext } from '../core/context';

export async function updateGroupFields(
  context: CommandContext & TransactionContext,
  { groupId, ...fields }: CommandInput<'updateGroup'>,
): Promise<void> {
  await assertGroupAdmin(context, groupId, context.userId);

  context.transaction.update(context.collections.groups.doc(groupId), {
    ...fields,
    searchPrefixes: buildSearchPrefixes(fields.name),
  });
}

export function updateGroup(
  commandContext: CommandContext,
  input: CommandInput<'updateGroup'>,
): Promise<void> {
  return runTransaction(commandContext, (context) => updateGroupFields(context, input));
}
