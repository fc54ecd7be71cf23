import { intersection } from 'es-toolkit/array';
import fc from 'fast-check';
import {
  buildIndexFields,
  listDuplicateKeys,
  listQueryTokens,
  matchesClientSearch,
} from './search';

const CONTACT = {
  name: 'María José García-López',
  email: 'mj.garcia.lopez@example.com',
  phone: '+34 600 123 456',
};

function isFound(contact, searchText) {
  const { searchTokens } = buildIndexFields(contact);
  const sharedTokens = intersection(searchTokens, listQueryTokens(searchText));
  return sharedTokens.length > 0 && matchesClientSearch(contact, searchText);
}

test.each([
  'm',
  ' MARIA ',
  'lópez',
  'garcia maria',
  'mar gar lop',
  'María José García-López',
  'mj.gar',
  'MJ.Garcia.Lopez@example.com',
  '600 12',
  '600123456',
  '+34600',
  '0034 600-123-456',
])('"%s" finds the client', (searchText) => {
  expect(isFound(CONTACT, searchText)).toBe(true);
});

test.each(['marian', 'maria perez', 'mariana garcia', 'mj.garcia.lopez@example.org', '601'])(
  '"%s" does not find the client',
  (searchText) => {
    expect(isFound(CONTACT, searchText)).toBe(false);
  }
);

test.each([
  ['600123456', '+34 600 123'],
  ['600123456', '34600123456'],
  ['07700 900123', '+44 7700 900123'],
  ['+44 (0)7700 900123', '07700 900'],
  ['+351 912 345 678', '912345'],
])('the phone number %s is found as %s', (phone, searchText) => {
  expect(isFound({ ...CONTACT, phone }, searchText)).toBe(true);
});

test.each(["o'brien", 'o’brien', 'obrien'])(
  '"%s" finds a name with an apostrophe',
  (searchText) => {
    expect(isFound({ ...CONTACT, name: "Tom O'Brien" }, searchText)).toBe(true);
  }
);

test('prefixes of any words of a name, in any order, find the client', () => {
  const word = fc.stringOf(fc.constantFrom(...'abñÉöz'), { minLength: 1, maxLength: 9 });
  const nameAndSearchedWords = fc
    .array(word, { minLength: 1, maxLength: 6 })
    .chain((words) =>
      fc.tuple(fc.constant(words.join(' ')), fc.shuffledSubarray(words, { minLength: 1 }))
    );

  fc.assert(
    fc.property(nameAndSearchedWords, fc.integer({ min: 1, max: 9 }), ([name, words], length) =>
      isFound({ ...CONTACT, name }, words.map((text) => text.slice(0, length)).join(' '))
    ),
    { seed: 1 }
  );
});

test('a two-word search does not fetch clients who match only one word', () => {
  const { searchTokens } = buildIndexFields({ ...CONTACT, name: 'María Pérez' });

  expect(intersection(searchTokens, listQueryTokens('maria garcia'))).toEqual([]);
});

test('duplicate keys ignore word order, accents, case and the country code', () => {
  const respelledContact = {
    name: 'GARCIA LOPEZ, Maria Jose',
    email: 'MJ.Garcia.Lopez@example.com ',
    phone: '600123456',
  };

  expect(listDuplicateKeys(respelledContact)).toEqual(listDuplicateKeys(CONTACT));
});
