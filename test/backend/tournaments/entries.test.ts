import { withdrawFromTournaments } from '../../../backend/src/tournaments/withdrawFromTournaments';
import {
  createGroup,
  createId,
  createPlayer,
  createTestContext,
  readCollection,
  readNotificationKinds,
} from '../../support/server';
import {
  createTournament,
  createTournamentClub,
  readTournament,
  TOURNAMENT_SETTINGS,
} from '../../support/tournaments';

/** Returns a new club and a tournament of it that nobody has entered. */
async function createEmptyTournament(playerCount, options) {
  const club = await createTournamentClub(playerCount);
  return { ...club, tournamentId: await createTournament(club.organiser, club.groupId, options) };
}

describe('a member who is not an organiser', () => {
  let club;
  beforeAll(async () => {
    club = await createEmptyTournament(1);
  });

  it.each([
    [
      'createTournament',
      { tournamentId: createId(), settings: TOURNAMENT_SETTINGS, teams: [], state: 'open' },
    ],
    ['updateTournament', { settings: TOURNAMENT_SETTINGS }],
    ['openTournament', {}],
    ['startTournament', {}],
    ['deleteTournament', {}],
    ['addTournamentEntries', { teams: [] }],
    ['removeTournamentEntry', { entryId: 'entry' }],
    ['moveTournamentSeed', { entryId: 'entry', seed: 1 }],
    ['resetTournamentSeeds', {}],
    ['awardWalkover', { fixtureId: 'r1-m1', winnerEntryId: 'entry' }],
  ])('cannot run %s', async (commandName, input) => {
    const { maya, groupId, tournamentId } = club;

    await expect(maya.runCommand(commandName, { tournamentId, groupId, ...input })).rejects.toMatchObject({
      code: 'not_group_admin',
    });
  });
});

describe('a draft', () => {
  it('posts "New tournament" once, however often it is opened', async () => {
    const { organiser, groupId, tournamentId } = await createEmptyTournament(0, { state: 'draft' });

    await organiser.runCommand('openTournament', { tournamentId });
    await organiser.runCommand('openTournament', { tournamentId });

    expect(await readCollection('posts', { groupId })).toMatchObject([
      { event: { type: 'tournament_opened' }, links: [{ type: 'tournament', id: tournamentId }] },
    ]);
  });

  it('does not notify its entrants', async () => {
    const { organiser, players, groupId } = await createTournamentClub(1);

    await createTournament(organiser, groupId, { state: 'draft', entries: players });

    expect(await readNotificationKinds(players[0])).toEqual([]);
  });

  it('cannot be entered by a member', async () => {
    const { maya, tournamentId } = await createEmptyTournament(1, { state: 'draft' });

    await expect(maya.runCommand('enterTournament', { tournamentId })).rejects.toMatchObject({
      code: 'tournament_not_open',
    });
  });
});

describe('an open tournament', () => {
  it('is not overwritten by another group’s organiser who reuses its id', async () => {
    const { maya, tournamentId } = await createEmptyTournament(1);
    const groupId = await createGroup(maya);
    const input = { tournamentId, groupId, settings: TOURNAMENT_SETTINGS, teams: [], state: 'open' };

    await expect(maya.runCommand('createTournament', input)).rejects.toMatchObject({
      code: 'not_group_admin',
    });
  });

  it('cannot be entered by a non-member', async () => {
    const [{ tournamentId }, nonMember] = await Promise.all([createEmptyTournament(0), createPlayer()]);

    await expect(nonMember.runCommand('enterTournament', { tournamentId })).rejects.toMatchObject({
      code: 'not_group_member',
    });
  });

  it('does not let the organiser add a non-member', async () => {
    const [{ organiser, tournamentId }, nonMember] = await Promise.all([
      createEmptyTournament(0),
      createPlayer(),
    ]);

    await expect(
      organiser.runCommand('addTournamentEntries', { tournamentId, teams: [[nonMember.id]] }),
    ).rejects.toMatchObject({ code: 'tournament_player_not_member' });
  });

  it('requires a level in its sport', async () => {
    const { maya, tournamentId } = await createEmptyTournament(1, { sport: 'padel' });

    await expect(maya.runCommand('enterTournament', { tournamentId })).rejects.toMatchObject({
      code: 'level_required',
    });
  });

  it('returns to rating order when the organiser resets the seeds', async () => {
    const { organiser, maya, diego, groupId } = await createTournamentClub(2);
    const tournamentId = await createTournament(organiser, groupId, { entries: [maya, diego] });
    await organiser.runCommand('moveTournamentSeed', { tournamentId, entryId: diego.id, seed: 1 });

    await organiser.runCommand('resetTournamentSeeds', { tournamentId });

    expect((await readTournament(tournamentId)).entries).toMatchObject([{ id: maya.id }, { id: diego.id }]);
  });
});

describe('a pair invitation', () => {
  async function createInvitation() {
    const { maya, diego, groupId, tournamentId } = await createEmptyTournament(2, { matchFormat: 'doubles' });
    await maya.runCommand('inviteTournamentPartner', { tournamentId, partnerId: diego.id });
    return { maya, diego, groupId, tournamentId };
  }

  it('enters nobody until the partner answers', async () => {
    const { diego, tournamentId } = await createInvitation();

    expect(await readTournament(tournamentId)).toMatchObject({ entrants: [], invitedPlayerIds: [diego.id] });
  });

  it('cannot be accepted by the inviter', async () => {
    const { maya, diego, tournamentId } = await createInvitation();

    await expect(
      maya.runCommand('answerTournamentInvitation', { tournamentId, inviterId: diego.id, isAccepted: true }),
    ).rejects.toMatchObject({ code: 'tournament_invitation_not_found' });
  });

  it('cannot be accepted once the inviter has blocked the partner', async () => {
    const { maya, diego, tournamentId } = await createInvitation();
    await maya.runCommand('blockPlayer', { userId: diego.id });

    await expect(
      diego.runCommand('answerTournamentInvitation', { tournamentId, inviterId: maya.id, isAccepted: true }),
    ).rejects.toMatchObject({ code: 'player_unavailable' });
  });

  it('is accepted by inviting the inviter', async () => {
    const { maya, diego, tournamentId } = await createInvitation();

    await diego.runCommand('inviteTournamentPartner', { tournamentId, partnerId: maya.id });

    expect(await readTournament(tournamentId)).toMatchObject({
      entrants: [maya.id, diego.id],
      invitations: [],
    });
  });

  it('notifies the inviter when it is declined', async () => {
    const { maya, diego, tournamentId } = await createInvitation();

    await diego.runCommand('answerTournamentInvitation', {
      tournamentId,
      inviterId: maya.id,
      isAccepted: false,
    });

    expect(await readNotificationKinds(maya)).toEqual(['tournament_pair_declined']);
  });

  it('can be cancelled by the inviter', async () => {
    const { maya, tournamentId } = await createInvitation();

    await maya.runCommand('cancelTournamentInvitation', { tournamentId });

    expect((await readTournament(tournamentId)).invitedPlayerIds).toEqual([]);
  });

  it.each(['maya', 'diego'])('ends when %s leaves the group', async (playerName) => {
    const { groupId, tournamentId, ...players } = await createInvitation();

    await withdrawFromTournaments(createTestContext(), groupId, players[playerName].id);

    expect(await readTournament(tournamentId)).toMatchObject({ invitations: [], invitedPlayerIds: [] });
  });
});
