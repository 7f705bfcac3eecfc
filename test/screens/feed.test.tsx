import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { LINK_BASE_URL } from '../fakes/fakeDevice';
import { pauseCommand } from '../support/app/commandInterception';
import { findElement, hasElement, pressElement, typeText, waitForRemoval } from '../support/app/interactions';
import { killApp, launchApp } from '../support/app/launchApp';
import { createComment, createFeedClub, createPost } from '../support/feed';
import { createAcceptedChallenge, createLadder } from '../support/ladders';
import { playMatch } from '../support/matches';
import { createGroup, createPlayer, readCollection, readDocument } from '../support/server';

function launchFeed(player, groupId) {
  return launchApp({ player, link: { type: 'group', id: groupId } });
}

it('posts with a pasted link, an attached ladder and an attached match', async () => {
  const { sofia, maya, diego, groupId } = await createFeedClub();
  const ladderId = await createLadder(sofia, groupId, [diego]);
  const activityId = await playMatch(diego, maya);
  await launchFeed(maya, groupId);

  await pressElement('New post');
  await typeText('Your post', `Who can beat him? ${LINK_BASE_URL}/profile/${diego.id}`);
  await pressElement('Attach a ladder', 'Club ladder', 'Attach a match', 'Diego beat Maya', 'Post');
  await findElement('Posted');

  expect(await readCollection('posts', { authorId: maya.id })).toMatchObject([
    {
      text: 'Who can beat him?',
      links: [
        { type: 'profile', id: diego.id },
        { type: 'ladder', id: ladderId },
        { type: 'match', id: activityId },
      ],
    },
  ]);
});

it('keeps the text of a post when offline', async () => {
  const { maya, groupId } = await createFeedClub();
  const app = await launchFeed(maya, groupId);
  await pressElement('New post');
  await typeText('Your post', 'Anyone for Sunday?');

  app.setOnline(false);
  await pressElement('Post');

  expect(await findElement('You’re offline. This needs a connection.')).toBeOnTheScreen();
  expect(await findElement('Your post')).toHaveDisplayValue('Anyone for Sunday?');
});

it('retries a refused post after a restart', async () => {
  const { maya, groupId } = await createFeedClub();
  await launchFeed(maya, groupId);
  await pressElement('New post');
  await typeText('Your post', 'Anyone for Sunday?');
  await maya.runCommand('leaveGroup', { groupId, successorId: null });
  await pressElement('Post');
  await findElement('This is for members of the group only.');
  await waitFor(async () => expect(await AsyncStorage.getItem(`queryCache/${maya.id}`)).toContain('Sunday?'));
  await killApp();

  await maya.runCommand('joinGroup', { groupId });
  await launchFeed(maya, groupId);
  await findElement('Not sent');
  await pressElement('Retry');
  await findElement('Posted');

  expect(await readCollection('posts', { groupId })).toMatchObject([{ text: 'Anyone for Sunday?' }]);
});

it('shows a like before the server has answered', async () => {
  const { sofia, maya, groupId } = await createFeedClub();
  const postId = await createPost(sofia, groupId);
  await launchFeed(maya, groupId);

  await pressElement('Like, 0 likes');

  expect(hasElement('Unlike, 1 like')).toBe(true);
  await waitFor(async () =>
    expect((await readDocument(`posts/${postId}`)).reactionUserIds).toEqual([maya.id]),
  );
});

it('shows a comment before the server has answered, and once afterwards', async () => {
  const { sofia, maya, groupId } = await createFeedClub();
  const postId = await createPost(sofia, groupId);
  await launchApp({ player: maya, link: { type: 'post', id: postId } });
  await findElement(/^No comments yet/);
  const resumeSending = pauseCommand('createComment');

  await typeText('Add a comment', 'See you there');
  await pressElement('Send');
  await findElement('Sending…');
  resumeSending();
  await waitForRemoval('Sending…');

  expect(screen.getAllByText('See you there')).toHaveLength(1);
  expect(await readCollection('comments', { postId })).toMatchObject([{ text: 'See you there' }]);
});

it('lets an organiser pin and then delete a member’s post', async () => {
  const { sofia, maya, groupId } = await createFeedClub();
  await createPost(maya, groupId);
  await launchFeed(sofia, groupId);

  await pressElement('Post options', 'Pin as announcement');
  await findElement('Pinned announcement');
  await pressElement('Post options', 'Delete post', 'Delete');

  expect(await findElement('No posts yet')).toBeOnTheScreen();
});

it('opens the report form for another player’s comment', async () => {
  const { maya, diego, groupId } = await createFeedClub();
  const postId = await createPost(maya, groupId);
  await createComment(diego, postId);
  await launchApp({ player: maya, link: { type: 'post', id: postId } });

  await pressElement('Comment options', 'Report comment');

  expect(await findElement('Send report')).toBeOnTheScreen();
});

it('shows who moved where as soon as a ladder result is confirmed', async () => {
  const { sofia, maya, diego, groupId } = await createFeedClub();
  const ladderId = await createLadder(sofia, groupId, [sofia, maya, diego]);
  const challengeId = await createAcceptedChallenge(ladderId, diego, sofia);
  await launchFeed(maya, groupId);
  await findElement('New post');

  await playMatch(diego, sofia, { source: { type: 'challenge', challengeId } });

  expect(await findElement('Diego Ramos beat Sofia Marino 6–4 6–4.')).toBeOnTheScreen();
  expect(await findElement('Diego Ramos up 2 to 1st')).toBeOnTheScreen();
  expect(await findElement('You down 1 to 3rd')).toBeOnTheScreen();
});

it('loads older posts at the end of the list', async () => {
  const { sofia, maya, groupId } = await createFeedClub();
  for (let index = 1; index <= 7; index++) await createPost(sofia, groupId, { text: `Notice ${index}` });
  await launchFeed(maya, groupId);
  const lastPost = await findElement('Notice 3');
  expect(hasElement('Notice 1')).toBe(false);

  fireEvent(lastPost, 'endReached');

  expect(await findElement('Notice 1')).toBeOnTheScreen();
});

it('hides a blocked player on Home, in comments and in the feed', async () => {
  const { sofia, maya, diego, groupId } = await createFeedClub();
  const postId = await createPost(sofia, groupId, { text: 'Club night' });
  await createComment(diego, postId, { text: 'Blocked comment' });
  await createComment(sofia, postId, { text: 'Starts at seven' });
  await createPost(diego, groupId, { text: 'Blocked post' });
  await maya.runCommand('blockPlayer', { userId: diego.id });
  await launchApp({ player: maya });

  await pressElement('Club night');
  await findElement('Starts at seven');
  expect(hasElement('Blocked comment')).toBe(false);

  await pressElement('Open group');
  await findElement('New post');
  await findElement('Club night');
  expect(hasElement('Blocked post')).toBe(false);
});

it('reads past whole pages of a blocked player’s posts', async () => {
  const { sofia, maya, diego, groupId } = await createFeedClub();
  await createPost(sofia, groupId, { text: 'Club night' });
  for (let index = 0; index < 10; index++) await createPost(diego, groupId);
  await maya.runCommand('blockPlayer', { userId: diego.id });

  await launchFeed(maya, groupId);

  expect(await findElement('Club night')).toBeOnTheScreen();
});

it('shows the latest post of each of 15 groups on Home', async () => {
  const [sofia, maya] = await Promise.all([createPlayer('Sofia Marino'), createPlayer('Maya Chen')]);
  for (let index = 1; index <= 15; index++) {
    await createPost(sofia, await createGroup(sofia, [maya], `Club ${index}`), { text: `News ${index}` });
  }
  await launchApp({ player: maya });

  await pressElement('See all 15');

  expect(screen.getAllByText(/^News \d+$/)).toHaveLength(15);
});
