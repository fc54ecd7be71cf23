import { deburr } from 'es-toolkit/string';

/** Removes case, accents and repeated whitespace, so that equivalent spellings compare equal. */
export function normalizeText(text: string): string {
  return deburr(text).toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Returns whether every word of `searchText` occurs in `text`, in any order. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(searchText)
    .split(' ')
    .every((word) => normalizedText.includes(word));
}
