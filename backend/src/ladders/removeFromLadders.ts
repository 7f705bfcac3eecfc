import type { ServerContext } from '../core/context';

// STARTER
/** Removes `userId` from every ladder of `groupId` by the ordinary leaving rule. Safe to repeat. */
export async function removeFromLadders(
  _context: ServerContext,
  _groupId: string,
  _userId: string,
): Promise<void> {}
