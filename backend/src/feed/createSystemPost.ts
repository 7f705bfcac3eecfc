import type { AppLink, Post, PostEvent } from '@crosscourt/domain';

import type { TransactionContext } from '../core/context';

const POST_KINDS: Record<PostEvent['type'], Post['kind']> = {
  ranking_updated: 'ranking',
  own_result_voided: 'ranking',
  tournament_opened: 'tournament',
  tournament_won: 'tournament',
};

export function createSystemPost(
  { transaction, collections, now }: TransactionContext,
  groupId: string,
  event: PostEvent,
  links: AppLink[],
): void {
  const postRef = collections.posts.doc();

  transaction.create(postRef, {
    id: postRef.id,
    groupId,
    authorId: null,
    isAuthorAdmin: false,
    kind: POST_KINDS[event.type],
    text: '',
    links,
    event,
    isPinned: false,
    reactionUserIds: [],
    commentCount: 0,
    createdAt: now,
  });
}
