import type { ServerContext } from '../core/context';

// STARTER
/** Withdraws `userId` from every unfinished tournament of `groupId` by the ordinary rule. Safe to repeat. */
export async function withdrawFromTournaments(
  _context: ServerContext,
  _groupId: string,
  _userId: string,
): Promise<void> {}
