import type { CommandContext } from '../core/context';

// STARTER
export async function askCoach(_context: CommandContext, _input: unknown): Promise<void> {}
