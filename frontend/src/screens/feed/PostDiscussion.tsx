import type { Post, PostComment } from '@crosscourt/domain';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useRef, useState } from 'react';
import { type FlatList, View } from 'react-native';

import { CommentRow } from './CommentRow';
import { PostCard } from '../../components/feed/PostCard';
import { Notice } from '../../components/Notice';
import { ChatLayout } from '../../components/screen/ChatLayout';
import { Composer } from '../../components/screen/Composer';
import { PagedList } from '../../components/screen/PagedList';
import { Section } from '../../components/Section';
import { useDiscardGuard } from '../../components/sheets/useDiscardGuard';
import { ListSkeleton } from '../../components/states/Skeleton';
import { TextButton } from '../../components/TextButton';
import { useUserId } from '../../context/AccountContext';
import { useCommentOutbox, useComments } from '../../hooks/feed';

interface CommentComposerProps {
  post: Post;
  /** Returns false if the comment was not taken, in which case its text stays. */
  onSubmit: (comment: PostComment) => boolean;
}

function CommentComposer({ post: { id: postId, groupId }, onSubmit }: CommentComposerProps): ReactElement {
  const authorId = useUserId();
  const [draftText, setDraftText] = useState('');
  useDiscardGuard(draftText.trim() !== '');

  function sendComment(text: string): void {
    const comment = { id: randomUUID(), groupId, postId, authorId, text, createdAt: Date.now() };
    if (onSubmit(comment)) setDraftText('');
  }

  return <Composer label="Add a comment" text={draftText} onChangeText={setDraftText} onSend={sendComment} />;
}

/** A whole post above its comments and the field for a new one. */
export function PostDiscussion({ post }: { post: Post }): ReactElement {
  const listRef = useRef<FlatList<PostComment>>(null);
  const outbox = useCommentOutbox(post);
  const { hasMore, loadMore, ...commentsQuery } = useComments(post, outbox.unsentItems);

  function scrollToLatestComment(): void {
    listRef.current?.scrollToEnd();
  }

  function renderComment(comment: PostComment): ReactElement {
    const delivery = outbox.getDelivery(comment);
    return (
      <View onLayout={delivery?.isSending ? scrollToLatestComment : undefined}>
        <CommentRow comment={comment} delivery={delivery} />
      </View>
    );
  }

  function submitComment(comment: PostComment): boolean {
    // The list lays out the new row only when its end is near the viewport.
    scrollToLatestComment();
    return outbox.submitItem(comment);
  }

  return (
    <ChatLayout>
      <PagedList
        ref={listRef}
        isGrouped
        query={commentsQuery}
        skeleton={<ListSkeleton rowCount={2} />}
        header={
          <>
            <PostCard isExpanded post={post} onOpen={scrollToLatestComment} />
            <Section
              label="Comments"
              action={hasMore && <TextButton label="Show earlier" onPress={loadMore} />}
            />
          </>
        }
        renderItem={renderComment}
        empty={
          <Notice
            tone="neutral"
            icon="chatbubble-outline"
            message="No comments yet. Be the first to reply."
          />
        }
      />
      <CommentComposer post={post} onSubmit={submitComment} />
    </ChatLayout>
  );
}
