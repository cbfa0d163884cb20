const ABBREVIATIONS = new Map([
  ['mount', 'mt'],
  ['mont', 'mt'],
  ['mountain', 'mtn'],
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
]);

/** Riders add these to a name that lacks them, so a match doesn't require them. */
const OPTIONAL_WORDS = new Set(['the', 'and', 'trail', 'trails', 'mtb']);

/** Below these lengths, one edit turns a word or a word's prefix into too many others. */
const MIN_TYPO_WORD_LENGTH = 4;
const MIN_TYPO_PREFIX_LENGTH = 6;

const APOSTROPHE_PATTERN = /['‘’`ʼ]/g;

/** Lowercase words without accents. A word never holds a quote or a backslash. */
function splitWords(text: string, apostropheReplacement = ''): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Mark}/gu, '')
    .replaceAll('œ', 'oe')
    .replace(APOSTROPHE_PATTERN, apostropheReplacement);
  return normalizedText.match(/[\p{Letter}\p{Number}%_]+/gu) ?? [];
}

function abbreviateWord(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

function normalizeName(name: string): string {
  return splitWords(name).map(abbreviateWord).join(' ');
}

function listSpellings(word: string): string[] {
  const expansions = [...ABBREVIATIONS.keys()].filter(key => ABBREVIATIONS.get(key) === word);
  return [word, abbreviateWord(word), ...expansions];
}

/** Two words that differ by one inserted, deleted, replaced or transposed letter share a key. */
function listTypoKeys(word: string): string[] {
  if (word.length < MIN_TYPO_WORD_LENGTH) {
    return [word];
  }
  const letters = [...word];
  return [word, ...letters.map((_, index) => letters.toSpliced(index, 1).join(''))];
}

/** The keys of `word` and of its prefixes, so that an unfinished word matches too. */
function listIndexedTypoKeys(word: string): string[] {
  const letters = [...word];
  return letters
    .map((_, index) => letters.slice(0, index + 1).join(''))
    .flatMap(prefix =>
      prefix === word || prefix.length >= MIN_TYPO_PREFIX_LENGTH ? listTypoKeys(prefix) : prefix,
    );
}

/** What the search index stores for a network. */
export function buildSearchTerms(network: { name: string; town: string; region: string }) {
  const text = `${network.name} ${network.town} ${network.region}`;
  const words = [...splitWords(text), ...splitWords(text, ' ')].flatMap(listSpellings);
  const unspacedNames = [network.name, network.town].map(name => splitWords(name).join(''));
  return {
    normalizedName: normalizeName(network.name),
    words: [...new Set([...words, ...unspacedNames])].filter(word => word !== ''),
    typoKeys: [...new Set(words.flatMap(listIndexedTypoKeys))],
  };
}

/** Converts search text to tsquery values. Returns null if `text` has no words. */
export function buildSearchQuery(text: string) {
  const allWords = splitWords(text);
  if (allWords.length === 0) {
    return null;
  }
  const requiredWords = allWords.filter(word => !OPTIONAL_WORDS.has(word));
  const words = requiredWords.length > 0 ? requiredWords : allWords;
  const typoAlternatives = words.map(word => listTypoKeys(word).map(key => `'${key}'`));
  return {
    normalizedText: normalizeName(text),
    prefixQuery: words.map(word => `'${word}':*`).join(' & '),
    wholeWordQuery: allWords.map(word => `'${word}'`).join(' & '),
    typoQuery: typoAlternatives.map(keys => `(${keys.join(' | ')})`).join(' & '),
  };
}
