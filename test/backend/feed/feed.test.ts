import { deleteFeedContent } from '../../../backend/src/feed/deleteFeedContent';
import { createComment, createFeedClub, createPost } from '../../support/feed';
import {
  createPlayer,
  createTestContext,
  readCollection,
  readDocument,
  readNotificationKinds,
} from '../../support/server';

/** Returns the club of `createFeedClub` with one post by Maya. */
async function createClubWithPost() {
  const club = await createFeedClub();
  return { ...club, postId: await createPost(club.maya, club.groupId) };
}

function readPost(postId) {
  return readDocument(`posts/${postId}`);
}

describe('posts', () => {
  it('keeps the first post when the command is repeated', async () => {
    const { maya, groupId, postId } = await createClubWithPost();

    await createPost(maya, groupId, { postId, text: 'Changed' });

    expect(await readCollection('posts', { groupId })).toMatchObject([{ text: 'Hello, club' }]);
  });

  it('refuses the id of another author’s post', async () => {
    const { diego, groupId, postId } = await createClubWithPost();

    await expect(createPost(diego, groupId, { postId })).rejects.toMatchObject({ code: 'permission_denied' });
  });

  it('ignores input fields that would forge a system post', async () => {
    const { maya, groupId } = await createFeedClub();

    const postId = await createPost(maya, groupId, { kind: 'ranking', authorId: null, isAuthorAdmin: true });

    expect(await readPost(postId)).toMatchObject({ kind: 'user', authorId: maya.id, isAuthorAdmin: false });
  });

  it('refuses posts, comments and reactions from a non-member', async () => {
    const { groupId, postId } = await createClubWithPost();
    const outsider = await createPlayer();
    const expectedError = { code: 'not_group_member' };

    await expect(createPost(outsider, groupId)).rejects.toMatchObject(expectedError);
    await expect(createComment(outsider, postId)).rejects.toMatchObject(expectedError);
    await expect(outsider.runCommand('setPostReaction', { postId, hasReacted: true })).rejects.toMatchObject(
      expectedError,
    );
  });

  it.each(['maya', 'sofia'])('lets %s delete Maya’s post with its comments', async (playerKey) => {
    const { postId, ...club } = await createClubWithPost();
    await createComment(club.diego, postId);

    await club[playerKey].runCommand('deletePost', { postId });

    expect(await readPost(postId)).toBeNull();
    expect(await readCollection('comments', { postId })).toEqual([]);
  });

  it('refuses deletion by another member', async () => {
    const { diego, postId } = await createClubWithPost();

    await expect(diego.runCommand('deletePost', { postId })).rejects.toMatchObject({
      code: 'not_author_or_admin',
    });
  });

  it('removes only the caller’s reaction', async () => {
    const { sofia, diego, postId } = await createClubWithPost();
    await sofia.runCommand('setPostReaction', { postId, hasReacted: true });
    await diego.runCommand('setPostReaction', { postId, hasReacted: true });

    await diego.runCommand('setPostReaction', { postId, hasReacted: false, userId: sofia.id });

    expect((await readPost(postId)).reactionUserIds).toEqual([sofia.id]);
  });
});

describe('announcements', () => {
  it('unpins the previous announcement', async () => {
    const { sofia, groupId, postId } = await createClubWithPost();
    await createPost(sofia, groupId, { isPinned: true });

    await sofia.runCommand('setPostPinned', { postId, isPinned: true });

    expect(await readCollection('posts', { groupId, isPinned: true })).toMatchObject([{ id: postId }]);
  });

  it('notifies the members but not the admin who pinned', async () => {
    const { sofia, maya, groupId } = await createFeedClub();

    await createPost(sofia, groupId, { isPinned: true });

    expect(await readNotificationKinds(maya)).toEqual(['announcement_pinned']);
    expect(await readNotificationKinds(sofia)).not.toContain('announcement_pinned');
  });

  it('refuses pinning by a member', async () => {
    const { maya, groupId, postId } = await createClubWithPost();
    const expectedError = { code: 'not_group_admin' };

    await expect(createPost(maya, groupId, { isPinned: true })).rejects.toMatchObject(expectedError);
    await expect(maya.runCommand('setPostPinned', { postId, isPinned: true })).rejects.toMatchObject(
      expectedError,
    );
  });
});

describe('comments', () => {
  it('counts a repeated comment once', async () => {
    const { diego, postId } = await createClubWithPost();
    const commentId = await createComment(diego, postId);

    await createComment(diego, postId, { commentId });

    expect((await readPost(postId)).commentCount).toBe(1);
  });

  it('counts a repeated deletion once', async () => {
    const { sofia, diego, postId } = await createClubWithPost();
    const commentId = await createComment(diego, postId);

    await sofia.runCommand('deleteComment', { commentId });
    await sofia.runCommand('deleteComment', { commentId });

    expect((await readPost(postId)).commentCount).toBe(0);
  });

  it('refuses deletion by the author of the post', async () => {
    const { maya, diego, postId } = await createClubWithPost();
    const commentId = await createComment(diego, postId);

    await expect(maya.runCommand('deleteComment', { commentId })).rejects.toMatchObject({
      code: 'not_author_or_admin',
    });
  });

  it('gives the post’s author one notification for several comments', async () => {
    const { sofia, maya, diego, postId } = await createClubWithPost();

    await createComment(diego, postId);
    await createComment(sofia, postId);

    expect(await readNotificationKinds(maya)).toEqual(['post_commented']);
  });

  it('does not notify an author who blocked the commenter', async () => {
    const { maya, diego, postId } = await createClubWithPost();
    await maya.runCommand('blockPlayer', { userId: diego.id });

    await createComment(diego, postId);

    expect(await readNotificationKinds(maya)).toEqual([]);
  });
});

describe('deleteFeedContent', () => {
  it('deletes the user’s posts with other players’ comments on them', async () => {
    const { maya, diego, groupId, postId } = await createClubWithPost();
    await createPost(maya, groupId);
    await createComment(diego, postId);

    await deleteFeedContent(createTestContext(), maya.id);

    expect(await readCollection('posts', { groupId })).toEqual([]);
    expect(await readCollection('comments', { groupId })).toEqual([]);
  });

  it('removes the user’s comments and reactions from other posts once, however often it runs', async () => {
    const { sofia, diego, postId } = await createClubWithPost();
    for (const player of [diego, sofia]) {
      await createComment(player, postId);
      await player.runCommand('setPostReaction', { postId, hasReacted: true });
    }

    await deleteFeedContent(createTestContext(), diego.id);
    await deleteFeedContent(createTestContext(), diego.id);

    expect(await readPost(postId)).toMatchObject({ commentCount: 1, reactionUserIds: [sofia.id] });
    expect(await readCollection('comments', { postId })).toMatchObject([{ authorId: sofia.id }]);
  });
});
