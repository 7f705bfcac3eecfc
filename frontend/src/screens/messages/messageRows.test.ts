import { buildMessageRows } from './messageRows';

/** Takes `[sender id, local time]` pairs, oldest first, and returns `field` of each row in the same order. */
function getRowValues(field, ...messages) {
  const newestFirst = messages
    .map(([senderId, time]) => ({ senderId, createdAt: new Date(time).getTime() }))
    .reverse();
  return buildMessageRows(newestFirst)
    .map((row) => row[field])
    .reverse();
}

it('starts a group when the sender changes', () => {
  const messages = [
    ['a', '2030-06-01T10:00'],
    ['a', '2030-06-01T10:01'],
    ['b', '2030-06-01T10:02'],
  ];

  expect(getRowValues('isFirstOfGroup', ...messages)).toEqual([true, false, true]);
});

it('ends a group before an interval of over ten minutes', () => {
  const messages = [
    ['a', '2030-06-01T10:00'],
    ['a', '2030-06-01T10:10'],
    ['a', '2030-06-01T10:21'],
  ];

  expect(getRowValues('isLastOfGroup', ...messages)).toEqual([false, true, true]);
});

it('marks the first message of each local day', () => {
  const messages = [
    ['a', '2030-06-01T23:58'],
    ['a', '2030-06-01T23:59'],
    ['a', '2030-06-02T00:01'],
  ];

  expect(getRowValues('isFirstOfDay', ...messages)).toEqual([true, false, true]);
});
