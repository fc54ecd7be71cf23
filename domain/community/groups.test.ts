import { normalizeText } from '@/domain/core/text';
import { listSearchTerms } from './groups';

const searchTerms = listSearchTerms('Pádel  del Norte 🎾');

test.each(['p', 'PADEL', ' pádel del ', 'del nor', 'Norte', '🎾'])(
  'the search text "%s" finds the group',
  (searchText) => {
    expect(searchTerms).toContain(normalizeText(searchText));
  }
);

test('text from the middle of a word does not find the group', () => {
  expect(searchTerms).not.toContain('orte');
});
