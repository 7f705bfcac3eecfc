import { buildSearchPrefixes, getSearchPrefix, isNameMatch } from './search';

it.each([
  ['Zoë Müller', ' ZOE  mul'],
  ['Søren Łukasz', 'soren luk'],
  ['Liam O’Brien', "o'brien"],
  ['Anne-Marie Roux', 'marie'],
])('matches %s to the search text "%s"', (name, searchText) => {
  expect(isNameMatch(name, searchText)).toBe(true);
});

it('requires every search word to match', () => {
  expect(isNameMatch('Maya Chen', 'maya ramos')).toBe(false);
});

it('stores the prefix that a search for a very long word queries', () => {
  expect(buildSearchPrefixes('Anastasia Pavlyuchenkova')).toContain(getSearchPrefix('Pavlyuchenkova'));
});

it('keeps an emoji whole in a prefix', () => {
  expect(buildSearchPrefixes('🎾a')).toEqual(['🎾', '🎾a']);
});

it('returns no prefix for blank search text', () => {
  expect(getSearchPrefix('  - ')).toBeNull();
});
