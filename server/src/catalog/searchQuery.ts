import { listTypoKeys, normalizeName, splitWords, toRegionTerm } from './searchWords.ts';

/** A match never requires these. */
const STOP_WORDS = ['the', 'and', 'trail', 'trails', 'mtb'];
/** Often added to a name that lacks them, so a fallback match does not require them either. */
const GENERIC_WORDS = [
  ...STOP_WORDS,
  'mountain',
  'bike',
  'biking',
  'park',
  'sp',
  'system',
  'network',
  'trailhead',
];
const MAX_REGION_WORD_COUNT = 3;

/** Returns all `words` if every one is optional. */
function omitOptionalWords(
  words: string[],
  isOptional: (word: string, index: number) => boolean,
): string[] {
  const requiredWords = words.filter((word, index) => !isOptional(word, index));
  return requiredWords.length > 0 ? requiredWords : words;
}

const toPrefixQuery = (term: string) => `'${term}':*`;
const toAnyTermQuery = (terms: string[]) => `(${terms.map(term => `'${term}'`).join(' | ')})`;
const toTypoQuery = (word: string) => toAnyTermQuery(listTypoKeys(word));

/** Requires every word. The last ones may instead be the start of a region's name. */
function buildAllWordsQuery(words: string[], toWordQuery: (word: string) => string): string {
  const alternatives = [words.map(toWordQuery)];
  for (let count = 1; count <= Math.min(words.length, MAX_REGION_WORD_COUNT); count++) {
    const regionQuery = toPrefixQuery(toRegionTerm(words.slice(-count)));
    alternatives.push([...words.slice(0, -count).map(toWordQuery), regionQuery]);
  }
  return alternatives.map(queries => queries.join(' & ')).join(' | ');
}

/** Converts search text to tsquery values. Returns null if `text` has no words. */
export function buildSearchQuery(text: string) {
  const words = splitWords(text);
  if (words.length === 0) {
    return null;
  }
  const requiredWords = omitOptionalWords(words, word => STOP_WORDS.includes(word));
  // The last word may be unfinished.
  const fallbackWords = omitOptionalWords(words, (word, index) =>
    index === words.length - 1
      ? GENERIC_WORDS.some(genericWord => genericWord.startsWith(word))
      : GENERIC_WORDS.includes(word),
  );
  const joinedWordsQuery = toPrefixQuery(words.join(''));
  return {
    normalizedText: normalizeName(text),
    prefixQuery: `${buildAllWordsQuery(requiredWords, toPrefixQuery)} | ${joinedWordsQuery}`,
    fallbackQuery: buildAllWordsQuery(fallbackWords, toTypoQuery),
    allPrefixesQuery: words.map(toPrefixQuery).join(' & '),
    anyWordQuery: toAnyTermQuery(words),
  };
}
