import { decodeFileText, requireImportableSize } from './fileText';

test('a file over 20 MB is refused', () => {
  expect(() => requireImportableSize(21 * 1024 * 1024)).toThrow('import_too_large');
});

test('text in another encoding is refused instead of garbled', () => {
  expect(() => decodeFileText(Buffer.from('Begoña', 'latin1'))).toThrow('import_not_text');
});
