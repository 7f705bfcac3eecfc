import { formatLinkUrl, parseLinkUrl } from './links';

const BASE_URL = 'https://crosscourt.test/link';

it('formats a link under the base URL', () => {
  expect(formatLinkUrl({ type: 'ladder', id: 'winter' }, BASE_URL)).toBe(
    'https://crosscourt.test/link/ladder/winter',
  );
});

it.each([
  'crosscourt://tournament/Cup-1',
  'https://crosscourt.test/link/tournament/Cup-1',
  ' HTTPS://Crosscourt.test/link/Tournament/Cup-1/?source=chat#top ',
])('parses %s', (url) => {
  expect(parseLinkUrl(url, BASE_URL)).toEqual({ type: 'tournament', id: 'Cup-1' });
});

it.each([
  'https://other.test/link/tournament/cup',
  'https://crosscourt.test/linked/tournament/cup',
  'crosscourt://settings/cup',
  'crosscourt://tournament',
  'crosscourt://profile/maya/notes',
  'crosscourt://profile/..',
])('rejects %s', (url) => {
  expect(parseLinkUrl(url, BASE_URL)).toBeNull();
});
