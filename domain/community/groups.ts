import { normalizeText } from '@/domain/core/text';

/** Counts open requests too. It bounds the number of queries in one feed. */
export const MAX_JOINED_GROUP_COUNT = 50;

/** Lists each search text that finds `name`: every substring that begins at the start of a word. */
export function listSearchTerms(name: string): string[] {
  const words = normalizeText(name).split(' ');
  const terms = new Set<string>();
  words.forEach((_, wordIndex) => {
    let term = '';
    for (const character of words.slice(wordIndex).join(' ')) {
      term += character;
      terms.add(term.trimEnd());
    }
  });
  return [...terms];
}
