import { getDirectThreadId } from '@crosscourt/domain';
import { waitFor } from '@testing-library/react-native';

import { changeValue, findElement, hasElement, pressElement, typeText } from '../support/app/interactions';
import { launchApp } from '../support/app/launchApp';
import { createFeedClub, createPost } from '../support/feed';
import { createOpponents, logMatch, playMatch } from '../support/matches';
import { createId, createPlayer, readCollection, TEST_PASSWORD } from '../support/server';

async function createPostLink() {
  const { sofia, maya, groupId } = await createFeedClub();
  return { maya, link: { type: 'post', id: await createPost(sofia, groupId) } };
}

async function launchShareCard(player, activityId) {
  const app = await launchApp({ player, link: { type: 'match', id: activityId } });
  await pressElement('Share card');
  return app.services.sharing;
}

describe('links', () => {
  it('opens a link from a cold start after sign-in', async () => {
    const { maya, link } = await createPostLink();
    await launchApp({ link });

    await typeText('E-mail', maya.email);
    await pressElement('Use a password');
    await typeText('Password', TEST_PASSWORD);
    await pressElement('Sign in');

    expect(await findElement('Add a comment')).toBeOnTheScreen();
  });

  it('shows "Members only" until the viewer joins the listed group', async () => {
    const { link } = await createPostLink();
    await launchApp({ player: await createPlayer(), link });
    await findElement('Members only');

    await pressElement('Join Test Club');

    expect(await findElement('Hello, club')).toBeOnTheScreen();
  });

  it('shows "No longer available" only when online', async () => {
    const app = await launchApp({ player: await createPlayer() });
    app.setOnline(false);

    app.openLink({ type: 'post', id: createId() });
    await findElement('You’re offline');
    expect(hasElement('No longer available')).toBe(false);

    app.setOnline(true);
    expect(await findElement('No longer available')).toBeOnTheScreen();
  });
});

describe('sharing a match', () => {
  it('shares the card as a 1080 × 1350 image', async () => {
    const { maya, diego } = await createOpponents();
    const sharing = await launchShareCard(maya, await playMatch(maya, diego));
    await findElement('Straight sets win');
    await findElement('Diego Ramos lost 4–6 4–6');

    await pressElement('Share image');

    await waitFor(() => expect(sharing.shareViewImage).toHaveBeenCalledTimes(1));
    expect(sharing.shareViewImage.mock.calls[0][1]).toEqual({ width: 1080, height: 1350 });
  });

  it('lets the loser leave the rating change off the card', async () => {
    const { maya, diego } = await createOpponents();
    await launchShareCard(diego, await playMatch(maya, diego));
    await findElement('Rating ▼ 0.15');

    await changeValue('Show my rating change', false);

    expect(hasElement('Rating ▼ 0.15')).toBe(false);
  });

  it('names a guest on the card', async () => {
    const maya = await createPlayer('Maya Chen');
    const match = { guestsB: ['Sam Lee'], completion: 'retired', winner: 'A' };
    await launchShareCard(maya, await logMatch(maya, [], { score: '6-4 2-1', match }));

    expect(await findElement('Won by retirement')).toBeOnTheScreen();
    expect(await findElement('Sam Lee lost 4–6 1–2, retired')).toBeOnTheScreen();
  });

  it('sends the match to a contact', async () => {
    const { maya, diego } = await createOpponents();
    const activityId = await playMatch(maya, diego);
    await launchShareCard(maya, activityId);

    await pressElement('Send or post', 'Send in a message', 'Send to Diego Ramos');
    await findElement('Sent');

    const threadId = getDirectThreadId(maya.id, diego.id);
    expect(await readCollection(`threads/${threadId}/messages`)).toMatchObject([
      { links: [{ type: 'match', id: activityId }] },
    ]);
  });

  it('posts the match to a group', async () => {
    const { maya, diego, groupId } = await createFeedClub();
    const activityId = await playMatch(maya, diego);
    await launchShareCard(maya, activityId);

    await pressElement('Send or post', 'Post to a group', 'Test Club', 'Post');
    await findElement('Posted');

    expect(await readCollection('posts', { groupId })).toMatchObject([
      { links: [{ type: 'match', id: activityId }] },
    ]);
  });

  it('shares an HTTPS link outside the app', async () => {
    const { maya, diego } = await createOpponents();
    const activityId = await playMatch(maya, diego);
    const sharing = await launchShareCard(maya, activityId);

    await pressElement('Send or post', 'Share to another app');

    expect(sharing.shareText).toHaveBeenCalledWith(
      `Tennis match on Crosscourt\nhttps://crosscourt.test/link/match/${activityId}`,
    );
  });
});
