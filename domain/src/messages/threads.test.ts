import {
  addThreadPreview,
  buildDirectThread,
  buildMessagePreview,
  getDirectThreadId,
  getNextMessageTime,
  getVisiblePreview,
} from './threads';

const EMPTY_THREAD = buildDirectThread('a', 'b', 100);

function buildPreview(fields = {}) {
  const message = { id: 'm', threadId: 't', senderId: 'a', text: 'Hello', links: [], proposal: null };
  return buildMessagePreview({ ...message, isDeleted: false, createdAt: 200, ...fields });
}

it('gives a pair the same thread id in either order', () => {
  expect([getDirectThreadId('a', 'b'), getDirectThreadId('b', 'a')]).toEqual(['direct_a_b', 'direct_a_b']);
});

it('dates a message after the previous one when the clock has not advanced', () => {
  expect(getNextMessageTime(EMPTY_THREAD, 90)).toBe(101);
});

it('puts a preview on one line', () => {
  expect(buildPreview({ text: 'Court 4\n\nat noon' }).text).toBe('Court 4 at noon');
});

it('shortens a preview to 100 characters', () => {
  expect(buildPreview({ text: 'x'.repeat(4000) }).text).toHaveLength(100);
});

it.each([
  ['text', { text: 'Look', links: [{ type: 'ladder', id: 'l' }] }],
  ['link', { text: '', links: [{ type: 'ladder', id: 'l' }] }],
  ['proposed', { text: '', proposal: { sport: 'tennis', start: 1, place: 'Court 4' } }],
  ['deleted', { text: '', isDeleted: true }],
])('builds a preview of kind %s', (expectedKind, fields) => {
  expect(buildPreview(fields).kind).toBe(expectedKind);
});

it('counts each message as unread for its recipients only', () => {
  const thread = addThreadPreview(addThreadPreview(EMPTY_THREAD, buildPreview(), ['b']), buildPreview(), [
    'b',
  ]);

  expect([thread.unreadMemberIds, thread.unreadCounts]).toEqual([['b'], { b: 2 }]);
});

describe('getVisiblePreview', () => {
  const previews = { a: buildPreview(), b: buildPreview({ senderId: 'b', text: 'Later', createdAt: 300 }) };
  const thread = { ...EMPTY_THREAD, previews };

  it('returns the latest preview', () => {
    expect(getVisiblePreview(thread, []).text).toBe('Later');
  });

  it('skips the preview of a blocked sender', () => {
    expect(getVisiblePreview(thread, ['b']).text).toBe('Hello');
  });

  it('returns null when every sender is blocked', () => {
    expect(getVisiblePreview(thread, ['a', 'b'])).toBeNull();
  });
});
