import { createGroup, createId, createPlayer } from './server';

/** Returns a listed group with Sofia as its admin, and Maya and Diego as members. */
export async function createFeedClub() {
  const [sofia, maya, diego] = await Promise.all(
    ['Sofia Marino', 'Maya Chen', 'Diego Ramos'].map((name) => createPlayer(name)),
  );
  return { sofia, maya, diego, groupId: await createGroup(sofia, [maya, diego]) };
}

/** Posts as `author` and returns the post's id. `fields` override the command's input. */
export async function createPost(author, groupId, fields = {}) {
  const input = { postId: createId(), groupId, text: 'Hello, club', links: [], isPinned: false, ...fields };
  await author.runCommand('createPost', input);
  return input.postId;
}

export async function createComment(author, postId, fields = {}) {
  const input = { commentId: createId(), postId, text: 'Count me in', ...fields };
  await author.runCommand('createComment', input);
  return input.commentId;
}
