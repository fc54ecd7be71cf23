const PLAIN_DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED = /^[+-]?\d{1,3}(,\d{3})+(\.\d*)?$/;
const PERIOD_GROUPED = /^[+-]?\d{1,3}(\.\d{3})+(,\d*)?$/;
const SINGLE_GROUP = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Parses a number with a decimal comma or period. A single separator is the decimal mark.
 * Returns null for blank text and NaN for text that is not a number.
 */
export function parseDecimal(text: string): number | null {
  const compactText = text.replace(/\s/g, '');
  if (compactText === '') return null;
  if (PLAIN_DECIMAL.test(compactText)) return Number(compactText.replace(',', '.'));
  if (COMMA_GROUPED.test(compactText)) return Number(compactText.replaceAll(',', ''));
  if (PERIOD_GROUPED.test(compactText)) {
    return Number(compactText.replaceAll('.', '').replace(',', '.'));
  }
  return NaN;
}

/** Like `parseDecimal`, for quantities that never have three decimals: "2,500" is 2500. */
export function parseGroupedNumber(text: string): number | null {
  return parseDecimal(SINGLE_GROUP.test(text.trim()) ? text.replace(/[.,]/, '') : text);
}

/** Parses an amount in euros to integer cents. A fraction of a cent gives NaN. */
export function parseCents(text: string): number | null {
  const euros = parseGroupedNumber(text.replace('€', ''));
  if (euros === null) return null;
  const cents = Math.round(euros * 100);
  return cents / 100 === euros ? cents : NaN;
}
