export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;

/**
 * Returns the digits that the code field holds after its text changed from `previousCode` to
 * `text`. A whole pasted code replaces the digits that were already typed.
 */
export function parseCodeInput(previousCode: string, text: string): string {
  const digits = text.replace(/\D/g, '');
  const addedDigits = text.startsWith(previousCode) ? digits.slice(previousCode.length) : digits;
  return (addedDigits.length >= CODE_LENGTH ? addedDigits : digits).slice(0, CODE_LENGTH);
}
