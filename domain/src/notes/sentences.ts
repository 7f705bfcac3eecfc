const LIST_MARKER_PATTERN = /^[ \t]*(?:[-*•]|\d+[.)])[ \t]+/gm;

/** Splits `text` at line breaks and sentence ends, without list markers. */
export function splitSentences(text: string): string[] {
  return text
    .replace(LIST_MARKER_PATTERN, '')
    .replace(/([.!?]) /g, '$1\n')
    .split('\n')
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '');
}
