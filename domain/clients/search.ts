import { compact, uniq } from 'es-toolkit/array';
import { normalizeText } from '@/domain/core/text';
import { getNationalNumber, getPhoneDigits } from './phone';
import type { Client, ClientContact } from './schemas';

// A Firestore query cannot require several values of one array. A client therefore stores a
// token for each combination of word prefixes, and a search of several words is a single token.

/** The longest indexed prefix in a token of one, two and three words. */
const PREFIX_LENGTHS = [20, 5, 3] as const;
const [MAX_PREFIX_LENGTH] = PREFIX_LENGTHS;

/** Bounds the number of combinations. Further words of a name are indexed only by themselves. */
const MAX_COMBINED_WORDS = 8;

function splitName(name: string): string[] {
  const text = normalizeText(name).replace(/['’]/g, '');
  return compact(text.split(/[\s.,()"/-]/));
}

/** Counts code points, since half of a surrogate pair is not valid in Firestore. */
function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

function listPrefixes(text: string, maxLength: number): string[] {
  const length = Math.min(text.length, maxLength);
  return Array.from({ length }, (_, index) => truncateText(text, index + 1));
}

function joinSorted(words: string[]): string {
  return [...words].sort().join(' ');
}

/** Lists every way to choose `wordCount` of the words and one prefix of each. */
function combinePrefixes(prefixesByWord: string[][], wordCount: number): string[][] {
  if (wordCount === 0) return [[]];
  return prefixesByWord.flatMap((prefixes, index) =>
    combinePrefixes(prefixesByWord.slice(index + 1), wordCount - 1).flatMap((combination) =>
      prefixes.map((prefix) => [prefix, ...combination])
    )
  );
}

function listNameTokens(name: string): string[] {
  const words = splitName(name);
  return PREFIX_LENGTHS.flatMap((prefixLength, index) => {
    const wordCount = index + 1;
    const indexedWords = wordCount === 1 ? words : words.slice(0, MAX_COMBINED_WORDS);
    const prefixesByWord = indexedWords.map((word) => listPrefixes(word, prefixLength));
    return combinePrefixes(prefixesByWord, wordCount).map(joinSorted);
  });
}

function listContactTerms({ email, phone }: Pick<Client, 'email' | 'phone'>): string[] {
  return compact([
    email && normalizeText(email),
    phone && getPhoneDigits(phone),
    phone && getNationalNumber(phone),
  ]);
}

function listSearchedContactTerms(searchText: string): string[] {
  return listContactTerms({ email: searchText, phone: searchText });
}

/** Two clients that share one of these keys are likely duplicates. */
export function listDuplicateKeys({ name, email, phone }: ClientContact): string[] {
  const values = {
    name: joinSorted(splitName(name)),
    email: normalizeText(email ?? ''),
    phone: getNationalNumber(phone ?? ''),
  };
  return Object.entries(values).flatMap(([field, value]) => (value ? `${field}:${value}` : []));
}

export function buildIndexFields(
  contact: ClientContact
): Pick<Client, 'sortName' | 'searchTokens' | 'duplicateKeys'> {
  const contactTokens = listContactTerms(contact).flatMap((term) =>
    listPrefixes(term, MAX_PREFIX_LENGTH)
  );
  return {
    sortName: normalizeText(contact.name),
    searchTokens: uniq([...listNameTokens(contact.name), ...contactTokens]),
    duplicateKeys: listDuplicateKeys(contact),
  };
}

/** Every client that matches `searchText` has one of these tokens. Blank text has none. */
export function listQueryTokens(searchText: string): string[] {
  const longestWords = splitName(searchText)
    .sort((first, second) => second.length - first.length)
    .slice(0, PREFIX_LENGTHS.length);
  const prefixLength = PREFIX_LENGTHS[longestWords.length - 1] ?? 0;
  const nameToken = joinSorted(longestWords.map((word) => truncateText(word, prefixLength)));
  const contactTokens = listSearchedContactTerms(searchText).map((term) =>
    truncateText(term, MAX_PREFIX_LENGTH)
  );
  return uniq(compact([nameToken, ...contactTokens]));
}

/** Checks the whole of `searchText`, of which a token holds only a truncated form. */
export function matchesClientSearch(contact: ClientContact, searchText: string): boolean {
  const nameWords = splitName(contact.name);
  const contactTerms = listContactTerms(contact);
  const matchesName = splitName(searchText).every((prefix) =>
    nameWords.some((word) => word.startsWith(prefix))
  );
  const matchesContact = listSearchedContactTerms(searchText).some((prefix) =>
    contactTerms.some((term) => term.startsWith(prefix))
  );
  return matchesName || matchesContact;
}

/** Puts `searchText` in the field that it resembles, to prefill a new client. */
export function toPartialContact(searchText: string): Partial<ClientContact> {
  const text = searchText.trim();
  if (text.includes('@')) return { email: text };
  return getPhoneDigits(text) ? { phone: text } : { name: text };
}
