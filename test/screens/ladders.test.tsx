import { appendLadderEntries, DAY_MS } from '@crosscourt/domain';
import { screen } from '@testing-library/react-native';

import {
  changeValue,
  enterScore,
  findElement,
  pressElement,
  typeText,
  waitForRemoval,
} from '../support/app/interactions';
import { killApp, launchApp } from '../support/app/launchApp';
import {
  createAcceptedChallenge,
  createLadderClub,
  readChallenge,
  readStandings,
  sendChallenge,
} from '../support/ladders';
import { logMatch } from '../support/matches';
import { createId, createTestContext, readCollection, readDocument } from '../support/server';

describe('a player', () => {
  it('joins a ladder from the group page and starts last', async () => {
    const { players, groupId } = await createLadderClub(2, { entryCount: 1 });
    await launchApp({ player: players[1], link: { type: 'group', id: groupId } });

    await pressElement('Ladders', 'Club ladder', 'Join ladder');

    expect(await findElement(/^2nd, You/)).toBeOnTheScreen();
  });

  it('sends a challenge from a profile only when online', async () => {
    const { players } = await createLadderClub(2);
    const app = await launchApp({ player: players[1], link: { type: 'profile', id: players[0].id } });
    await pressElement('Challenge Player1 Test');

    app.setOnline(false);
    await pressElement('Send challenge');
    expect(await findElement('You’re offline. This needs a connection.')).toBeOnTheScreen();

    app.setOnline(true);
    await pressElement('Send challenge');
    expect(await findElement('Challenge Player1 Test. One at a time')).toBeDisabled();
  });

  it('accepts a challenge on Home, where it becomes the next match', async () => {
    const { players, ladderId } = await createLadderClub(2);
    await sendChallenge(ladderId, players[1], players[0]);
    await launchApp({ player: players[0] });

    await pressElement('Accept');

    expect(await findElement('vs Player2 Test')).toBeOnTheScreen();
  });

  it('loses their position by declining under strict forfeits, and must wait for a rematch', async () => {
    const { players, ladderId, link } = await createLadderClub(2, {
      hasStrictForfeits: true,
      cooldownDays: 7,
    });
    await sendChallenge(ladderId, players[1], players[0]);
    await launchApp({ player: players[0], link });
    await findElement(/^1st, You/);

    await pressElement('Decline', 'Decline challenge');

    expect(await findElement(/^2nd, You/)).toBeOnTheScreen();
    expect(await findElement(/^Challenge Player2 Test\. Rematch \d+ \w+$/)).toBeDisabled();
  });

  it('can challenge again after withdrawing', async () => {
    const { players, ladderId, link } = await createLadderClub(2);
    await sendChallenge(ladderId, players[1], players[0]);
    await launchApp({ player: players[1], link });

    await pressElement('Withdraw challenge', 'Withdraw');

    expect(await findElement('Challenge Player1 Test')).toBeEnabled();
  });

  it('cannot challenge after going away', async () => {
    const { players, link } = await createLadderClub(2);
    await launchApp({ player: players[1], link });

    await pressElement('Ladder options', 'Away mode', '14 days', 'Mark me as away');

    expect(await findElement('Challenge Player1 Test. You’re away')).toBeDisabled();
  });

  it('enters a doubles ladder once their partner accepts', async () => {
    const { players, link } = await createLadderClub(2, { entryCount: 0, format: 'doubles' });
    await launchApp({ player: players[0], link });
    await pressElement('Join with a partner', 'Player2 Test', 'Send invitation');
    await findElement('Waiting for Player2');
    await killApp();

    const app = await launchApp({ player: players[1] });
    await pressElement('Accept');
    app.openLink(link);

    expect(await findElement(/^1st, Player1 \/ You/)).toBeOnTheScreen();
  });

  it('opens a ladder of 500 entries at their own row, with at most 20 rows rendered', async () => {
    const {
      players: [viewer],
      ladderId,
      link,
    } = await createLadderClub(1, { entryCount: 0 });
    const teams = Array.from({ length: 500 }, (_, index) => [index === 299 ? viewer.id : createId()]);
    const { ladder } = appendLadderEntries(await readDocument(`ladders/${ladderId}`), teams, {
      userId: viewer.id,
    });
    await createTestContext().collections.ladders.doc(ladderId).set(ladder);

    await launchApp({ player: viewer, link });

    expect(await findElement(/^300th, You/)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^\d+\w\w, /).length).toBeLessThanOrEqual(20);
  });
});

describe('an organiser', () => {
  it('creates a ladder with the options on and adds every member', async () => {
    const { admin, groupId } = await createLadderClub(2);
    await launchApp({ player: admin, link: { type: 'group', id: groupId } });

    await pressElement('Ladders', 'New ladder', 'Increase Rematch cooldown');
    await typeText('Name', 'Spring ladder');
    await changeValue('Strict forfeits', true);
    await pressElement('Create ladder', 'Add players', 'Select all', 'Add to ladder');
    await findElement(/^3rd, Player2 Test/);

    expect(await readCollection('ladders', { groupId, name: 'Spring ladder' })).toMatchObject([
      {
        range: 3,
        respondDays: 3,
        playDays: 7,
        winPts: 3,
        lossPts: 1,
        cooldownDays: 1,
        hasStrictForfeits: true,
      },
    ]);
  });

  it('edits a rule and reads it in the rules tab', async () => {
    const { admin, link } = await createLadderClub(0);
    await launchApp({ player: admin, link });

    await pressElement('Rules', 'Ladder options', 'Edit name and rules', 'Increase Range', 'Save changes');

    expect(await findElement('Challenge up to 4 places above')).toBeOnTheScreen();
  });

  it('closes a ladder', async () => {
    const { admin, link } = await createLadderClub(0);
    await launchApp({ player: admin, link });

    await pressElement('Ladder options', 'Close ladder', 'End the season');

    expect(await findElement('Closed. These are the final standings.')).toBeOnTheScreen();
  });

  it('saves several moves as one reorder', async () => {
    const { admin, players, groupId, ladderId, link } = await createLadderClub(3);
    await launchApp({ player: admin, link });

    await pressElement(
      'Ladder options',
      'Manage players',
      'Move Player3 Test up',
      'Move Player3 Test up',
      'Save order',
    );
    await waitForRemoval('Save order');

    expect((await readStandings(ladderId))[0]).toEqual([players[2].id, 0]);
    expect(await readCollection('posts', { groupId })).toMatchObject([
      { event: { cause: 'reorder', changeCount: 3 } },
    ]);
  });

  it('ends the away mode of a player', async () => {
    const { admin, players, ladderId, link } = await createLadderClub(1);
    await players[0].runCommand('startLadderAway', { ladderId, dayCount: 10 });
    await launchApp({ player: admin, link });

    await pressElement('Ladder options', 'Manage players', /^1st, Player1 Test, Away until/, 'End time away');

    expect(await findElement(/^1st, Player1 Test, 0 points, won 0, lost 0\.$/)).toBeOnTheScreen();
  });

  it('extends the deadline of a challenge', async () => {
    const { admin, players, ladderId, link } = await createLadderClub(2);
    const now = Date.now();
    const challengeId = await createAcceptedChallenge(ladderId, players[1], players[0], { now });
    await launchApp({ player: admin, link });

    await pressElement('Challenges', 'Player2 vs Player1', 'Extend deadline', '7 days', 'Extend');
    await waitForRemoval('Extend');

    expect((await readChallenge(challengeId)).playBy).toBe(now + 14 * DAY_MS);
  });

  it('records a result that its winner can confirm', async () => {
    const { admin, players, ladderId, link } = await createLadderClub(2);
    const challengeId = await createAcceptedChallenge(ladderId, players[1], players[0]);
    await launchApp({ player: admin, link });

    await pressElement('Challenges', 'Player2 vs Player1', 'Record result');
    await enterScore('6-4 6-3');
    await pressElement('Save and send to the players');
    await findElement('PENDING');
    const { activityId } = await readChallenge(challengeId);
    await players[1].runCommand('confirmMatch', { activityId, revision: 1 });

    expect((await readStandings(ladderId))[0]).toEqual([players[1].id, 3]);
  });

  it('settles a dispute from the list of disputes', async () => {
    const { admin, players, ladderId, link } = await createLadderClub(2);
    const challengeId = await createAcceptedChallenge(ladderId, players[1], players[0]);
    const activityId = await logMatch(players[1], players[0], { source: { type: 'challenge', challengeId } });
    await players[0].runCommand('disputeMatch', { activityId, revision: 1, reason: 'Wrong score' });
    await launchApp({ player: admin, link });

    await pressElement('Review disputes', /Wrong score/, 'Settle dispute', 'Uphold the score');

    expect(await findElement('CONFIRMED')).toBeOnTheScreen();
  });
});
