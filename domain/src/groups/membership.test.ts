import { groupInputSchema } from './commands';
import { assertCanJoinGroup, getGroupDepartureEffect } from './membership';
import { getValidationMessage } from '../common';

function getJoinErrorCode({ isListed = true, memberCount = 10, hasInviteCode = false, isRemoved = false }) {
  try {
    assertCanJoinGroup({ id: 'club', isListed, memberCount }, { hasInviteCode, isRemoved });
    return null;
  } catch (error) {
    return error.code;
  }
}

describe('assertCanJoinGroup', () => {
  it('admits anyone to a listed group', () => {
    expect(getJoinErrorCode({ isListed: true })).toBeNull();
  });

  it('refuses an invite-only group without its code', () => {
    expect(getJoinErrorCode({ isListed: false })).toBe('group_invite_only');
  });

  it('admits the holder of the code to an invite-only group', () => {
    expect(getJoinErrorCode({ isListed: false, hasInviteCode: true })).toBeNull();
  });

  it('refuses a removed member who holds the code', () => {
    expect(getJoinErrorCode({ isRemoved: true, hasInviteCode: true })).toBe('removed_from_group');
  });

  it('admits member 2,000', () => {
    expect(getJoinErrorCode({ memberCount: 1999 })).toBeNull();
  });

  it('refuses member 2,001', () => {
    expect(getJoinErrorCode({ memberCount: 2000 })).toBe('group_full');
  });
});

describe('getGroupDepartureEffect', () => {
  it('lets a member leave', () => {
    expect(getGroupDepartureEffect({ memberCount: 2 }, ['admin'], 'member')).toBe('none');
  });

  it('lets one of two admins leave', () => {
    expect(getGroupDepartureEffect({ memberCount: 2 }, ['first', 'second'], 'first')).toBe('none');
  });

  it('requires a successor of the only admin', () => {
    expect(getGroupDepartureEffect({ memberCount: 2 }, ['admin'], 'admin')).toBe('needs_successor');
  });

  it('deletes the group with its last member', () => {
    expect(getGroupDepartureEffect({ memberCount: 1 }, ['admin'], 'admin')).toBe('deletes_group');
  });
});

it('requires a choice between listed and invite-only', () => {
  const input = { groupId: 'club', name: 'Club', sport: null };

  expect(getValidationMessage(groupInputSchema, input)).toBe('Choose who can join.');
});
