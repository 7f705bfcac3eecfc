import { getContactStatus, listConnectedIds } from './contactStatus';

const CONNECTIONS = {
  contactIds: ['a'],
  incomingRequestIds: ['b'],
  outgoingRequestIds: ['c'],
  blockedIds: ['d'],
};

it.each([
  ['a', 'contact'],
  ['b', 'incoming'],
  ['c', 'outgoing'],
  ['d', 'blocked'],
  ['e', 'none'],
])('gives player %s the status %s', (userId, expectedStatus) => {
  expect(getContactStatus(CONNECTIONS, userId)).toBe(expectedStatus);
});

it('lists contacts and requests, but no blocked player, as connected', () => {
  expect(listConnectedIds(CONNECTIONS)).toEqual(['a', 'b', 'c']);
});
