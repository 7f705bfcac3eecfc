import { parseNoteTags, rankNoteTags } from './tags';
import { buildNote } from './testBuilders';

it('parses distinct lower-case tags', () => {
  expect(parseNoteTags(' #Serve, second  serve,, serve, ')).toEqual(['serve', 'second serve']);
});

it('ranks the most used tag first', () => {
  const notes = [buildNote({ tags: ['lob', 'serve'] }), buildNote({ tags: ['serve'] })];

  expect(rankNoteTags(notes)).toEqual(['serve', 'lob']);
});
