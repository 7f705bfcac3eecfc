import type { Instant, Sport } from '../common';
import type { AppLink } from '../links/links';

export const PROPOSAL_ANSWERS = ['accepted', 'declined', 'cancelled'] as const;
export type ProposalAnswer = (typeof PROPOSAL_ANSWERS)[number];

/** What the thread list shows of a message, or of an answer to a proposal. */
export interface MessagePreview {
  messageId: string;
  senderId: string;
  kind: 'text' | 'link' | 'deleted' | 'proposed' | ProposalAnswer;
  /** The start of the message; empty unless `kind` is `text`. */
  text: string;
  createdAt: Instant;
}

/** Stored at `threads/{id}`. */
export interface Thread {
  id: string;
  memberIds: string[];
  /** Members with unread messages; always a subset of `memberIds`. */
  unreadMemberIds: string[];
  /** Keyed by the ids in `unreadMemberIds`. */
  unreadCounts: Record<string, number>;
  /** Each sender's latest preview, keyed by user id, so that a reader can skip the players they have blocked. */
  previews: Record<string, MessagePreview>;
  /** The open-play session whose roster this thread follows; null for a one-to-one thread. */
  session: { id: string; sport: Sport; start: Instant; place: string } | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface ProposalTerms {
  sport: Sport;
  start: Instant;
  place: string;
}

/** Stored at `threads/{threadId}/messages/{id}`. */
export interface Message {
  id: string;
  threadId: string;
  senderId: string;
  text: string;
  links: AppLink[];
  /** Set on a "Propose match" card. Its state is in the `Proposal` with the same id as the message. */
  proposal: ProposalTerms | null;
  /** A deleted message keeps its document without content, so that a repeated send cannot restore it. */
  isDeleted: boolean;
  createdAt: Instant;
}

/** Stored at `proposals/{id}`. */
export interface Proposal extends ProposalTerms {
  id: string;
  threadId: string;
  proposerId: string;
  recipientId: string;
  /** The proposer, the recipient and, for a doubles challenge, their partners. */
  memberIds: string[];
  challengeId: string | null;
  state: 'pending' | ProposalAnswer;
  /** The match logged for this proposal. `saveActivity` sets it, and deleting or voiding the match clears it. */
  activityId: string | null;
}
