import type { ServerContext } from '../core/context';

// STARTER
export async function resumeAccountDeletions(_context: ServerContext): Promise<void> {}
