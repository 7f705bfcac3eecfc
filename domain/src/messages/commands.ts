import { z } from 'zod';

import { idSchema, instantSchema, messageTextSchema, nameSchema, sportSchema } from '../common';
import { PROPOSAL_ANSWERS } from './types';
import { attachedLinksSchema } from '../links/attachments';

const messageTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('player'), userId: idSchema }),
  z.object({ type: z.literal('thread'), threadId: idSchema }),
]);

/** A `player` target creates the one-to-one thread if it does not exist. */
export type MessageTarget = z.output<typeof messageTargetSchema>;

export const proposalFormSchema = z.object({
  sport: sportSchema,
  start: instantSchema,
  place: nameSchema.min(1, 'Say where you’ll play.'),
  challengeId: idSchema.nullable(),
});

export const messageCommands = {
  sendMessage: {
    input: z
      .object({
        messageId: idSchema,
        target: messageTargetSchema,
        text: messageTextSchema,
        links: attachedLinksSchema,
      })
      .refine(({ text, links }) => text !== '' || links.length > 0, 'Write a message first.'),
    output: z.object({ createdAt: instantSchema }),
  },
  deleteMessage: { input: z.object({ threadId: idSchema, messageId: idSchema }) },
  /** Clears the caller's unread count and marks the thread's notifications as read. */
  markThreadRead: { input: z.object({ threadId: idSchema }) },
  /** Sends a "Propose match" card in the caller's one-to-one thread with `userId`. */
  proposeMatch: { input: proposalFormSchema.extend({ proposalId: idSchema, userId: idSchema }) },
  answerProposal: { input: z.object({ proposalId: idSchema, answer: z.enum(PROPOSAL_ANSWERS) }) },
};
