import { canConfirmMatch, canDisputeMatch } from './confirmation';

const USER_IDS = ['creator', 'partner', 'opponent1', 'opponent2', 'organiser'];

function buildDoubles(fields = {}) {
  const match = { teamA: ['creator', 'partner'], teamB: ['opponent1', 'opponent2'] };
  return {
    ownerId: 'creator',
    status: 'pending',
    participantIds: [...match.teamA, ...match.teamB],
    match,
    ...fields,
  };
}

function filterUsers(isPermitted, activity) {
  return USER_IDS.filter((userId) => isPermitted(activity, userId));
}

it('lets only the opposing side confirm', () => {
  expect(filterUsers(canConfirmMatch, buildDoubles())).toEqual(['opponent1', 'opponent2']);
});

it('lets the partner of the creator dispute', () => {
  expect(filterUsers(canDisputeMatch, buildDoubles())).toEqual(['partner', 'opponent1', 'opponent2']);
});

it('lets an opponent confirm a disputed match', () => {
  expect(filterUsers(canConfirmMatch, buildDoubles({ status: 'disputed' }))).toEqual([
    'opponent1',
    'opponent2',
  ]);
});

it.each([canConfirmMatch, canDisputeMatch])(
  '%p is true for every player if an organiser recorded the result',
  (isPermitted) => {
    expect(filterUsers(isPermitted, buildDoubles({ ownerId: 'organiser' }))).toEqual([
      'creator',
      'partner',
      'opponent1',
      'opponent2',
    ]);
  },
);

it('lets only the disputing side confirm a disputed result that an organiser recorded', () => {
  const activity = buildDoubles({ ownerId: 'organiser', status: 'disputed' });
  activity.match.dispute = { userId: 'opponent1' };

  expect(filterUsers(canConfirmMatch, activity)).toEqual(['opponent1', 'opponent2']);
});
