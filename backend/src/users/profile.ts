import {
  applySportLevels,
  buildSearchPrefixes,
  type CommandInput,
  removeDuplicates,
} from '@crosscourt/domain';

import { type CommandContext, runTransaction } from '../core/context';
import { getDocument, getRequiredDocument } from '../core/documents';
import { getUserMemberships } from '../groups/memberships';

export async function saveProfile(
  commandContext: CommandContext,
  input: CommandInput<'saveProfile'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const { transaction, collections, userId, now } = context;
    const userRef = collections.users.doc(userId);
    const user = await getDocument(transaction, userRef);
    const isRenamed = user !== null && user.name !== input.name;
    const outdatedMemberships = isRenamed ? await getUserMemberships(context, userId) : [];
    const searchPrefixes = buildSearchPrefixes(input.name);

    transaction.set(userRef, {
      id: userId,
      authId: userId,
      name: input.name,
      searchPrefixes,
      photoUrl: user?.photoUrl ?? null,
      sports: removeDuplicates(input.sportLevels.map(({ sport }) => sport)),
      ratings: applySportLevels(user?.ratings ?? {}, input.sportLevels, now),
      createdAt: user?.createdAt ?? now,
    });
    for (const { id } of outdatedMemberships) {
      transaction.update(collections.memberships.doc(id), { searchPrefixes });
    }
  });
}

export async function addSport(
  commandContext: CommandContext,
  input: CommandInput<'addSport'>,
): Promise<void> {
  await runTransaction(commandContext, async ({ transaction, collections, userId, now }) => {
    const userRef = collections.users.doc(userId);
    const user = await getRequiredDocument(transaction, userRef);

    transaction.update(userRef, {
      sports: removeDuplicates([...user.sports, input.sport]),
      ratings: applySportLevels(user.ratings, [input], now),
    });
  });
}
