const ABBREVIATIONS = new Map([
  ['mount', 'mt'],
  ['mont', 'mt'],
  ['mountain', 'mtn'],
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['point', 'pt'],
  ['road', 'rd'],
]);

const APOSTROPHE_PATTERN = /['‘’`ʼ´]/g;

/** Below this length, one edit turns a word into too many others. */
const MIN_TYPO_WORD_LENGTH = 4;
/** Bounds the size of a word's keys, which is the square of its length. */
const MAX_TYPO_WORD_LENGTH = 30;

/** Lowercase words without accents. A word never holds a quote or a backslash. */
export function splitWords(text: string, apostropheReplacement = ''): string[] {
  const normalizedText = text
    .replace(APOSTROPHE_PATTERN, apostropheReplacement)
    .normalize('NFD')
    .toLowerCase()
    .replace(/\p{Mark}/gu, '')
    .replaceAll('œ', 'oe');
  return normalizedText.match(/[\p{Letter}\p{Number}%_]+/gu) ?? [];
}

function listExpansions(word: string): string[] {
  return [...ABBREVIATIONS.keys()].filter(fullWord => ABBREVIATIONS.get(fullWord) === word);
}

export function listSpellings(word: string): string[] {
  return [word, ABBREVIATIONS.get(word) ?? word, ...listExpansions(word)];
}

/** `Mt. Fromme` and `mount fromme` both give `mountfromme`. */
export function normalizeName(name: string): string {
  return splitWords(name)
    .map(word => listExpansions(word)[0] ?? word)
    .join('');
}

/** Two words that differ by one inserted, deleted, replaced or transposed letter share a key. */
export function listTypoKeys(word: string): string[] {
  if (word.length < MIN_TYPO_WORD_LENGTH || word.length > MAX_TYPO_WORD_LENGTH) {
    return [word];
  }
  const letters = [...word];
  return [word, ...letters.map((_, index) => letters.toSpliced(index, 1).join(''))];
}

/** One term that no word equals, so that "columbia" does not match all of British Columbia. */
export function toRegionTerm(regionWords: string[]): string {
  return `@${regionWords.join('')}`;
}
