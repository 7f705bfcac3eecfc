import { extractLinks, splitTextAtUrls } from './attachments';

const BASE_URL = 'https://crosscourt.test/link';

describe('extractLinks', () => {
  it('moves a link out of the middle of a sentence', () => {
    expect(extractLinks(`Enter ${BASE_URL}/tournament/cup by Friday`, BASE_URL)).toEqual({
      text: 'Enter by Friday',
      links: [{ type: 'tournament', id: 'cup' }],
    });
  });

  it('leaves no text when there is only a link', () => {
    expect(extractLinks(' crosscourt://ladder/winter\n', BASE_URL).text).toBe('');
  });

  it('keeps the punctuation after a link', () => {
    expect(extractLinks('Join us crosscourt://ladder/winter!', BASE_URL)).toEqual({
      text: 'Join us!',
      links: [{ type: 'ladder', id: 'winter' }],
    });
  });

  it('returns text with no app link unchanged', () => {
    const text = 'Book at https://courts.test/ladder/winter ';

    expect(extractLinks(text, BASE_URL)).toEqual({ text, links: [] });
  });

  it('does not repeat a link that is already attached', () => {
    const attachedLinks = [{ type: 'ladder', id: 'winter' }];

    expect(extractLinks('crosscourt://ladder/winter', BASE_URL, attachedLinks)).toEqual({
      text: '',
      links: [{ type: 'ladder', id: 'winter' }],
    });
  });

  it('leaves a fourth link in the text', () => {
    const text = ['a', 'b', 'c', 'd'].map((id) => `crosscourt://match/${id}`).join(' ');

    expect(extractLinks(text, BASE_URL)).toMatchObject({
      text: 'crosscourt://match/d',
      links: [{ id: 'a' }, { id: 'b' }, { id: 'c' }],
    });
  });
});

describe('splitTextAtUrls', () => {
  it('ends a URL before a closing bracket', () => {
    expect(splitTextAtUrls('Book (https://courts.test/?day=1).')).toEqual([
      { text: 'Book (', isUrl: false },
      { text: 'https://courts.test/?day=1', isUrl: true },
      { text: ').', isUrl: false },
    ]);
  });
});
