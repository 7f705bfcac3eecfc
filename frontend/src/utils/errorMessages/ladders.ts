import type { LadderErrorCode } from '@crosscourt/domain';

export const ladderErrorMessages: Record<LadderErrorCode, string> = {};
