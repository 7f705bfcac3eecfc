import { formatInviteCode, generateInviteCode, inviteCodeSchema } from './inviteCodes';
import { getValidationMessage } from '../common';

describe('generateInviteCode', () => {
  it('draws each of eight characters separately', () => {
    let nextIndex = 0;

    expect(generateInviteCode(() => nextIndex++)).toBe('ACDEFHJK');
  });

  it('never uses a look-alike character', () => {
    const codes = Array.from({ length: 36 }, (_, index) => generateInviteCode((length) => index % length));

    expect(codes.join('')).not.toMatch(/[0OQ1IL2Z5S8BGV]/);
  });
});

it('formats a code in two halves', () => {
  expect(formatInviteCode('K7WM4XPA')).toBe('K7WM-4XPA');
});

describe('inviteCodeSchema', () => {
  it.each([
    ['lower case', 'k7wm4xpa'],
    ['a hyphen', 'K7WM-4XPA'],
    ['an en dash', 'K7WM–4XPA'],
    ['whitespace', ' K7WM 4XPA\n'],
    ['an HTTPS link', 'https://example.test/link/invite/K7WM4XPA'],
    ['a link with a query', 'https://example.test/link/invite/K7WM4XPA?source=chat'],
    ['a link under the app scheme', 'crosscourt://invite/K7WM4XPA'],
    ['a message around a link', 'Join us: https://example.test/link/invite/K7WM4XPA\nSee you there.'],
  ])('accepts %s', (_description, text) => {
    expect(inviteCodeSchema.parse(text)).toBe('K7WM4XPA');
  });

  it.each(['', 'K7WM4XP', 'K7WM4XPAA', 'K7WM/XPA', 'https://example.test/link/group/K7WM4XPA'])(
    'rejects "%s" and names the length',
    (text) => {
      expect(getValidationMessage(inviteCodeSchema, text)).toBe(
        'A code has 8 letters and numbers. You can also paste an invite link.',
      );
    },
  );
});
