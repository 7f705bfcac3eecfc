import type { FeedErrorCode } from '@crosscourt/domain';

export const feedErrorMessages: Record<FeedErrorCode, string> = {};
