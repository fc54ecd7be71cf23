import { Refusal } from '@/domain/core/refusal';

const MAX_FILE_MEGABYTES = 20;

/** Call it before reading the file, so that a large one is refused at once. */
export function requireImportableSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new Refusal('import_too_large', { megabytes: MAX_FILE_MEGABYTES });
  }
}

/** Refuses bytes that are not UTF-8, instead of garbling their text. */
export function decodeFileText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal('import_not_text');
  }
}

export function isXmlText(text: string): boolean {
  return /^\s*</.test(text);
}
