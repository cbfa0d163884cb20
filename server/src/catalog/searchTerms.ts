import type { Network } from '@treadcast/common';
import { REGION_NAMES } from './regions.ts';
import {
  listSpellings,
  listTypoKeys,
  normalizeName,
  splitWords,
  toRegionTerm,
} from './searchWords.ts';

/** Below this length, one edit turns a word's prefix into too many others. */
const MIN_TYPO_PREFIX_LENGTH = 6;

/** The keys of `word` and of its prefixes, so that an unfinished word matches too. */
function listIndexedTypoKeys(word: string): string[] {
  const letters = [...word];
  return letters
    .map((_, index) => letters.slice(0, index + 1).join(''))
    .flatMap(prefix =>
      prefix === word || prefix.length >= MIN_TYPO_PREFIX_LENGTH ? listTypoKeys(prefix) : prefix,
    );
}

/** All of `name` and each pair of its adjacent words, without spaces. */
function listJoinedWords(name: string): string[] {
  const words = splitWords(name);
  return [words.join(''), ...words.slice(1).map((word, index) => words[index] + word)];
}

/** What the search index stores for a network. */
export function buildSearchTerms({
  name,
  town,
  region,
  country,
}: Pick<Network, 'name' | 'town' | 'region' | 'country'>) {
  const text = `${name} ${town}`;
  const words = [
    ...[...splitWords(text), ...splitWords(text, ' ')].flatMap(listSpellings),
    region.toLowerCase(),
  ];
  const regionTerm = toRegionTerm(splitWords(REGION_NAMES[country][region] ?? region));
  const joinedWords = [name, town].flatMap(listJoinedWords).filter(word => word !== '');
  return {
    normalizedName: normalizeName(name),
    words: [...new Set([...words, ...joinedWords, regionTerm])],
    typoKeys: [...new Set([...words.flatMap(listIndexedTypoKeys), regionTerm])],
  };
}
