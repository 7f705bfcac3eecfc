import type { FeedErrorCode } from '@crosscourt/domain';

export const feedErrorMessages: Record<FeedErrorCode, string> = {
  post_deleted: 'This post has been deleted.',
  not_author_or_admin: 'Only its author or an organiser can delete this.',
};
