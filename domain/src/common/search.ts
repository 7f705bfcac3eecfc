const MAX_PREFIX_LENGTH = 12;

/** Letters that Unicode decomposition leaves unchanged but that people type without the diacritic. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** Returns `text` in lower case, without accents, apostrophes or repeated whitespace. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[ßæœøđðłıς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text)
    .split(/[\s\-–.,&/()"“”<>]+/)
    .filter((word) => word !== '');
}

// Slicing by code point keeps surrogate pairs whole, which Firestore requires of a string.
function listWordPrefixes(word: string): string[] {
  const characters = [...word].slice(0, MAX_PREFIX_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** Returns every word prefix of `name`, stored so that an `array-contains` query can find it. */
export function buildSearchPrefixes(name: string): string[] {
  return [...new Set(splitSearchWords(name).flatMap(listWordPrefixes))];
}

/** Returns the longest stored prefix that `searchText` implies, or null if it has no word. */
export function getSearchPrefix(searchText: string): string | null {
  const prefixes = buildSearchPrefixes(searchText).sort((first, second) => second.length - first.length);
  return prefixes[0] ?? null;
}

/** Returns true if every word of `searchText` starts a word of `name`. */
export function isNameMatch(name: string, searchText: string): boolean {
  const nameWords = splitSearchWords(name);
  return splitSearchWords(searchText).every((word) =>
    nameWords.some((nameWord) => nameWord.startsWith(word)),
  );
}
