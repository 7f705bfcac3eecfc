import { addTournamentTeams, buildDraftTournament, createTournamentDraw } from '@crosscourt/domain';

import { LINK_BASE_URL } from '../fakes/fakeDevice';
import {
  changeValue,
  enterScore,
  findElement,
  hasElement,
  pressElement,
  typeText,
  waitForRemoval,
} from '../support/app/interactions';
import { killApp, launchApp } from '../support/app/launchApp';
import { createId, createPlayer, createTestContext, readCollection } from '../support/server';
import {
  createRunningTournament,
  createTournament,
  createTournamentClub,
  playFixture,
  readFixture,
  TOURNAMENT_SETTINGS,
} from '../support/tournaments';

function launchTournament(player, tournamentId) {
  return launchApp({ player, link: { type: 'tournament', id: tournamentId } });
}

async function launchTournamentsTab(player, groupId) {
  await launchApp({ player, link: { type: 'group', id: groupId } });
  await pressElement('Tournaments');
}

/** Confirms the match that the app has just saved, once it has uploaded. */
async function confirmSavedMatch(player, tournamentId, fixtureId) {
  await findElement('PENDING');
  const { activityId } = await readFixture(tournamentId, fixtureId);
  await player.runCommand('confirmMatch', { activityId, revision: 1 });
}

describe('an organiser', () => {
  it('creates a tournament with dates and entrants', async () => {
    const { organiser, maya, groupId } = await createTournamentClub(1);
    await launchTournamentsTab(organiser, groupId);

    await pressElement('New tournament', 'Round robin', 'First day');
    await changeValue('Date and time', new Date(2090, 5, 3, 23, 30).getTime());
    await pressElement('Done', 'Add players', 'Maya Chen', 'Enter these players');
    await typeText('Name', 'Summer Open');
    await pressElement('Open entries');

    await findElement('OPEN');
    expect(await readCollection('tournaments', { groupId })).toMatchObject([
      {
        name: 'Summer Open',
        format: 'round_robin',
        startDate: '2090-06-03',
        endDate: '2090-06-03',
        entrants: [maya.id],
      },
    ]);
  });

  it('renames a running tournament', async () => {
    const { organiser, tournamentId } = await createRunningTournament(2);
    await launchTournament(organiser, tournamentId);

    await pressElement('More actions', 'Edit tournament');
    await typeText('Name', 'Autumn Cup');
    await pressElement('Save changes');

    expect(await findElement('Autumn Cup')).toBeOnTheScreen();
  });

  it('makes the draw from the seeds that they adjusted', async () => {
    const { organiser, players, groupId } = await createTournamentClub(3);
    await launchTournament(organiser, await createTournament(organiser, groupId, { entries: players }));

    await pressElement(
      'Priya Nair',
      'Change seed',
      'Top',
      'Move to 1st',
      'Start tournament',
      'Make the draw',
    );

    expect(await findElement('Semi-final: bye for Priya Nair')).toBeOnTheScreen();
  });

  it('records a retirement for two players, which advances the draw', async () => {
    const { organiser, diego, tournamentId } = await createRunningTournament(3);
    await launchTournament(organiser, tournamentId);

    await pressElement('Semi-final: Diego Ramos vs Priya Nair', 'Record result');
    await enterScore('3-2');
    await changeValue('Didn’t finish', true);
    await pressElement('Priya won', 'Save and send to the players');
    await confirmSavedMatch(diego, tournamentId, 'r1-m2');
    await pressElement('Back');

    expect(await findElement('Final: Maya Chen vs Priya Nair')).toBeOnTheScreen();
  });

  it('deletes a draft', async () => {
    const { organiser, groupId } = await createTournamentClub(0);
    await createTournament(organiser, groupId, { state: 'draft' });
    await launchTournamentsTab(organiser, groupId);

    await pressElement('Club Cup', 'More actions', 'Delete tournament', 'Delete');

    expect(await findElement('No tournaments yet')).toBeOnTheScreen();
  });

  it('awards a walkover', async () => {
    const { organiser, tournamentId } = await createRunningTournament(3);
    await launchTournament(organiser, tournamentId);

    await pressElement('Matches', 'Semi-final: Diego Ramos vs Priya Nair', 'Award a walkover');
    await findElement('Who gets the walkover?');
    await pressElement('Priya Nair', 'Award walkover');

    expect(await findElement('Semi-final: Priya Nair beat Diego Ramos by walkover')).toBeOnTheScreen();
  });
});

describe('a member', () => {
  it('sees the group’s tournaments without its drafts', async () => {
    const { organiser, maya, groupId } = await createTournamentClub(1);
    await createTournament(organiser, groupId, { name: 'Draft Cup', state: 'draft' });
    await createTournament(organiser, groupId, { name: 'Open Cup' });

    await launchTournamentsTab(maya, groupId);

    await findElement('Open Cup');
    expect(hasElement('Draft Cup')).toBe(false);
  });

  it('enters and withdraws while entries are open', async () => {
    const { organiser, maya, groupId } = await createTournamentClub(1);
    await launchTournament(maya, await createTournament(organiser, groupId));

    await pressElement('Enter tournament', 'Withdraw');
    await findElement('Withdraw from Club Cup?');
    await pressElement('Withdraw');

    expect(await findElement('Nobody has entered')).toBeOnTheScreen();
  });

  it('accepts a pairing from Home', async () => {
    const { organiser, maya, diego, groupId } = await createTournamentClub(2);
    const tournamentId = await createTournament(organiser, groupId, { matchFormat: 'doubles' });
    await launchTournament(diego, tournamentId);
    await pressElement('Enter with a partner', 'Maya Chen', 'Send invitation');
    await findElement('Waiting for Maya');
    await killApp();

    const app = await launchApp({ player: maya });
    await pressElement('Accept');
    await waitForRemoval('Diego wants to pair up');
    app.openLink({ type: 'tournament', id: tournamentId });

    expect(await findElement('Diego / You')).toBeOnTheScreen();
  });

  it('records the final from Home and becomes champion', async () => {
    const { maya, diego, tournamentId } = await createRunningTournament(2);
    const app = await launchApp({ player: diego });

    await pressElement('vs Maya Chen', 'Record score');
    await enterScore('6-4 6-3');
    await pressElement('Save and send to Maya');
    await confirmSavedMatch(maya, tournamentId, 'r1-m1');
    app.openLink({ type: 'tournament', id: tournamentId });

    expect(await findElement('Champion: Diego Ramos. Won the final 6–4 6–3')).toBeOnTheScreen();
  });

  it('opens a prefilled Log activity from the draw', async () => {
    const { priya, tournamentId } = await createRunningTournament(3);
    await launchTournament(priya, tournamentId);

    await pressElement('Record your semi-final');

    expect(await findElement('Counts for Club Cup')).toBeOnTheScreen();
  });

  it('reads why tied entries are in their order', async () => {
    const { maya, diego, priya, tournamentId } = await createRunningTournament(3, { format: 'round_robin' });
    await playFixture(tournamentId, 'r2-m1', maya, priya, { score: '6-0 6-0' });
    await playFixture(tournamentId, 'r3-m1', diego, maya);

    await launchTournament(priya, tournamentId);

    expect(await findElement('Head-to-head: beat Maya')).toBeOnTheScreen();
  });
});

it('lets a non-member open a tournament from its link and share it', async () => {
  const [{ tournamentId }, nonMember] = await Promise.all([createRunningTournament(2), createPlayer()]);
  const { services } = await launchTournament(nonMember, tournamentId);

  await pressElement('Share', 'Share to another app');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    `Club Cup on Crosscourt\n${LINK_BASE_URL}/tournament/${tournamentId}`,
  );
});

it('mounts the viewer’s match in a draw of 128 only once they ask for it', async () => {
  const maya = await createPlayer('Maya Chen');
  // Seed 2 is at the bottom of the draw. The other entries need no account.
  const teams = Array.from({ length: 128 }, (_, index) => [index === 1 ? maya.id : createId()]);
  const draft = buildDraftTournament(createId(), createId(), TOURNAMENT_SETTINGS);
  const tournament = createTournamentDraw(addTournamentTeams({ ...draft, state: 'open' }, teams, []), []);
  await createTestContext().collections.tournaments.doc(tournament.id).set(tournament);
  await launchTournament(maya, tournament.id);

  await findElement('Round of 128');
  expect(hasElement('You')).toBe(false);

  await pressElement('Find my match');
  expect(await findElement('You')).toBeOnTheScreen();
});
