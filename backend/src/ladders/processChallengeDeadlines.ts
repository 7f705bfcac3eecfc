import type { ServerContext } from '../core/context';

// STARTER
export async function processChallengeDeadlines(_context: ServerContext): Promise<void> {}
