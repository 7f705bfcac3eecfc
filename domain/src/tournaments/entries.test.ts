import { tournamentSettingsSchema } from './commands';
import { addTournamentInvitation, addTournamentTeams, withdrawTournamentPlayer } from './entries';
import { applyTournamentSettings, buildDraftTournament, createTournamentDraw } from './lifecycle';
import { setTournamentSeed } from './seeds';
import { getValidationMessage } from '../common';

const SETTINGS = {
  name: 'Club Cup',
  sport: 'tennis',
  startDate: '2030-06-01',
  endDate: '2030-06-02',
  format: 'single_elimination',
  matchFormat: 'singles',
};

function buildPlayers(ratings) {
  return Object.entries(ratings).map(([id, rating]) => ({ id, ratings: { tennis: { rating } } }));
}

const PLAYERS = buildPlayers({ a: 5, b: 4, c: 3.5, d: 1 });

function buildOpenTournament(teams, settings = {}) {
  const draft = buildDraftTournament('cup', 'club', { ...SETTINGS, ...settings });
  return addTournamentTeams({ ...draft, state: 'open' }, teams, PLAYERS);
}

function buildInvitedTournament() {
  const tournament = buildOpenTournament([], { matchFormat: 'doubles' });
  return addTournamentInvitation(tournament, { inviterId: 'a', partnerId: 'b' });
}

function buildTeams(teamCount) {
  return Array.from({ length: teamCount }, (_, index) => [`player${index}`]);
}

function getEntryIds({ entries }) {
  return entries.map(({ id }) => id);
}

function matchError(code) {
  return expect.objectContaining({ code });
}

describe('seeds', () => {
  it('follow ratings, with unrated players last', () => {
    expect(getEntryIds(buildOpenTournament([['unrated'], ['d'], ['a']]))).toEqual(['a', 'd', 'unrated']);
  });

  it('rate a pair by its mean', () => {
    const tournament = buildOpenTournament([[...'ad'], [...'bc']], { matchFormat: 'doubles' });

    expect(getEntryIds(tournament)).toEqual(['b_c', 'a_d']);
  });

  it('use the ratings held at the start', () => {
    const tournament = createTournamentDraw(
      buildOpenTournament([['a'], ['b']]),
      buildPlayers({ a: 3, b: 4 }),
    );

    expect(getEntryIds(tournament)).toEqual(['b', 'a']);
  });

  it('keep the organiser’s order at the start', () => {
    const tournament = setTournamentSeed(buildOpenTournament([['a'], ['b'], ['c']]), 'c', 1);

    expect(getEntryIds(createTournamentDraw(tournament, PLAYERS))).toEqual(['c', 'a', 'b']);
  });

  it('put a new entry last once the organiser has moved one', () => {
    const tournament = setTournamentSeed(buildOpenTournament([['b'], ['c']]), 'c', 1);

    expect(getEntryIds(addTournamentTeams(tournament, [['a']], PLAYERS))).toEqual(['c', 'b', 'a']);
  });
});

describe('entries', () => {
  it.each([
    ['single_elimination', 128],
    ['round_robin', 16],
  ])('of a %s stop at %i', (format, limit) => {
    const fullTournament = buildOpenTournament(buildTeams(limit), { format });

    expect(() => addTournamentTeams(fullTournament, [['a']], PLAYERS)).toThrow(
      matchError(`tournament_full_${format}`),
    );
  });

  it('ignore a team that has already entered', () => {
    expect(getEntryIds(addTournamentTeams(buildOpenTournament([['a']]), [['a']], PLAYERS))).toEqual(['a']);
  });

  it('refuse a player in two pairs', () => {
    expect(() => buildOpenTournament([[...'ab'], [...'ac']], { matchFormat: 'doubles' })).toThrow(
      matchError('tournament_player_already_entered'),
    );
  });

  it('refuse a single player in doubles', () => {
    expect(() => buildOpenTournament([['a']], { matchFormat: 'doubles' })).toThrow(
      matchError('tournament_wrong_team_size'),
    );
  });

  it('are fixed by the start', () => {
    const tournament = createTournamentDraw(buildOpenTournament([['a'], ['b']]), PLAYERS);

    expect(() => addTournamentTeams(tournament, [['c']], PLAYERS)).toThrow(
      matchError('tournament_already_started'),
    );
  });

  it('must number two for the start', () => {
    expect(() => createTournamentDraw(buildOpenTournament([['a']]), PLAYERS)).toThrow(
      matchError('tournament_too_few_entries'),
    );
  });

  it('lose the whole pair when one partner withdraws', () => {
    const tournament = buildOpenTournament([[...'ab'], [...'cd']], { matchFormat: 'doubles' });

    expect(withdrawTournamentPlayer(tournament, 'b', 1).entrants).toEqual(['c', 'd']);
  });
});

describe('an invitation', () => {
  it('replaces the inviter’s earlier one', () => {
    const tournament = addTournamentInvitation(buildInvitedTournament(), { inviterId: 'a', partnerId: 'c' });

    expect(tournament.invitedPlayerIds).toEqual(['c']);
  });

  it('ends when either player enters with someone else', () => {
    expect(addTournamentTeams(buildInvitedTournament(), [[...'ac']], PLAYERS).invitations).toEqual([]);
  });
});

describe('settings', () => {
  it('refuse an end date before the start date', () => {
    expect(getValidationMessage(tournamentSettingsSchema, { ...SETTINGS, endDate: '2030-05-31' })).toBe(
      'The last day can’t be before the first.',
    );
  });

  it('refuse a date that does not exist', () => {
    expect(getValidationMessage(tournamentSettingsSchema, { ...SETTINGS, startDate: '2030-02-30' })).toBe(
      'Choose a date.',
    );
  });

  it('keep the team size once players have entered', () => {
    expect(() =>
      applyTournamentSettings(buildOpenTournament([['a']]), { ...SETTINGS, matchFormat: 'doubles' }),
    ).toThrow(matchError('tournament_has_entries'));
  });

  it('refuse a round robin for more entries than it takes', () => {
    expect(() =>
      applyTournamentSettings(buildOpenTournament(buildTeams(17)), { ...SETTINGS, format: 'round_robin' }),
    ).toThrow(matchError('tournament_full_round_robin'));
  });
});
