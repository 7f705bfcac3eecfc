import { postContentSchema } from './commands';
import { applyReaction, canDeleteFeedContent } from './posts';
import { getValidationMessage } from '../common';

const LINK = { type: 'ladder', id: 'winter' };

it.each([
  ['a link with no text', '', [LINK], null],
  ['blank text', ' \n', [], 'Write something or attach a link.'],
  ['4,000 characters', 'a'.repeat(4000), [], null],
  ['4,001 characters', 'a'.repeat(4001), [], 'Use at most 4,000 characters.'],
  ['four links', 'Hello', [LINK, LINK, LINK, LINK], 'Attach at most 3 links.'],
])('validates a post with %s', (_description, text, links, expectedMessage) => {
  expect(getValidationMessage(postContentSchema, { text, links, isPinned: false })).toBe(expectedMessage);
});

it.each([
  ['member', 'maya', true],
  ['member', 'diego', false],
  ['member', null, false],
  ['admin', 'diego', true],
  ['admin', null, true],
])('decides whether maya as %s can delete content by %s', (role, authorId, expected) => {
  expect(canDeleteFeedContent({ authorId }, { userId: 'maya', role })).toBe(expected);
});

it('counts a repeated reaction once', () => {
  expect(applyReaction(['diego', 'maya'], 'maya', true)).toEqual(['diego', 'maya']);
});

it('removes only the reaction of the given user', () => {
  expect(applyReaction(['maya', 'diego'], 'maya', false)).toEqual(['diego']);
});
