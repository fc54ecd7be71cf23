const PHONE_TEXT = /^\(?\+?[\d\s().\-/]+$/;
const MIN_DIGIT_COUNT = 6;
const MAX_DIGIT_COUNT = 15;

/** A plus sign or 00, or more digits than a national number without a trunk prefix has. */
const INTERNATIONAL_NUMBER = /^(\+|00|[1-9]\d{10})/;

/** E.164 country codes are prefix-free: these have one or two digits, and all others three. */
const COUNTRY_CODE = /^([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{1,3})/;

function removeLeadingZeros(digits: string): string {
  return digits.replace(/^0+/, '');
}

/** Returns the digits after any 0 or 00 prefix, or '' if `text` cannot start a phone number. */
export function getPhoneDigits(text: string): string {
  return PHONE_TEXT.test(text.trim()) ? removeLeadingZeros(text.replace(/\D/g, '')) : '';
}

/** Returns the digits after the country code, so that all spellings of a number compare equal. */
export function getNationalNumber(text: string): string {
  const digits = getPhoneDigits(text);
  const hasCountryCode = INTERNATIONAL_NUMBER.test(text.replace(/[^\d+]/g, ''));
  return hasCountryCode ? removeLeadingZeros(digits.replace(COUNTRY_CODE, '')) : digits;
}

export function isPhoneNumber(text: string): boolean {
  const digitCount = getPhoneDigits(text).length;
  return digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT;
}
