import { flattenObject, mapValues } from 'es-toolkit/object';
import { AUDIT_ACTIONS, NOTICE_TYPES, REFUSAL_CODES } from '@/domain/core/codes';
import { en } from './en';
import { es } from './es';

function listPlaceholders(texts) {
  return mapValues(flattenObject(texts), (text) =>
    [...new Set(String(text).match(/{{.+?}}/g))].sort()
  );
}

test('Spanish has every English text, with the same placeholders', () => {
  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});

test.each([
  ['refusals', REFUSAL_CODES],
  ['noticeTypes', NOTICE_TYPES],
  ['auditActions', AUDIT_ACTIONS],
])('%s has exactly one text for each code', (section, codes) => {
  expect(Object.keys(en[section]).sort()).toEqual([...codes].sort());
});
