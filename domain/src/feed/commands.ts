import { z } from 'zod';

import { idSchema, messageTextSchema } from '../common';
import { attachedLinksSchema } from '../links/attachments';

export const postContentSchema = z
  .object({ text: messageTextSchema, links: attachedLinksSchema, isPinned: z.boolean() })
  .refine(({ text, links }) => text !== '' || links.length > 0, {
    path: ['text'],
    error: 'Write something or attach a link.',
  });

export type PostContent = z.output<typeof postContentSchema>;

export const feedCommands = {
  /** Only an admin may set `isPinned`. */
  createPost: { input: postContentSchema.safeExtend({ postId: idSchema, groupId: idSchema }) },
  /** Deletes the post with its comments. Allowed for its author and the group's admins. */
  deletePost: { input: z.object({ postId: idSchema }) },
  /** Pinning replaces the group's previous announcement. */
  setPostPinned: { input: z.object({ postId: idSchema, isPinned: z.boolean() }) },
  setPostReaction: { input: z.object({ postId: idSchema, hasReacted: z.boolean() }) },
  createComment: {
    input: z.object({
      commentId: idSchema,
      postId: idSchema,
      text: messageTextSchema.min(1, 'Write a comment.'),
    }),
  },
  deleteComment: { input: z.object({ commentId: idSchema }) },
};
