import type { Instant } from '../common';
import type { AppLink } from '../links/links';

export interface PositionChange {
  playerIds: string[];
  positionBefore: number;
  positionAfter: number;
}

/** What a system post announces. Holds user ids and never a player's name. */
export type PostEvent =
  | {
      type: 'ranking_updated';
      ladderName: string;
      cause: 'result' | 'forfeit' | 'reorder' | 'departure';
      /** Both lists are empty unless `cause` is `result` or `forfeit`. */
      winnerIds: string[];
      loserIds: string[];
      /** The winner's games first; empty unless `cause` is `result`. */
      scoreText: string;
      /** The first changes in order of new position, out of `changeCount`. */
      changes: PositionChange[];
      changeCount: number;
      /** The admin who settled a dispute about a match that they played in. */
      selfResolvedBy: string | null;
    }
  | { type: 'own_result_voided'; ladderName: string; adminId: string }
  | { type: 'tournament_opened'; tournamentName: string }
  | { type: 'tournament_won'; tournamentName: string; winnerIds: string[] };

/** Stored at `posts/{id}`. */
export interface Post {
  id: string;
  groupId: string;
  /** Null for a system post. */
  authorId: string | null;
  /** True if the author was an admin of the group when they posted. */
  isAuthorAdmin: boolean;
  kind: 'user' | 'tournament' | 'ranking';
  text: string;
  links: AppLink[];
  event: PostEvent | null;
  isPinned: boolean;
  reactionUserIds: string[];
  commentCount: number;
  createdAt: Instant;
}

/** Stored at `comments/{id}`. */
export interface PostComment {
  id: string;
  groupId: string;
  postId: string;
  authorId: string;
  text: string;
  createdAt: Instant;
}
