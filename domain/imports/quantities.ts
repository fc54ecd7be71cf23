import { parseDecimal, parseGroupedNumber } from '@/domain/core/numbers';
import { KG_PER_POUND, KM_PER_MILE, KM_PER_YARD } from '@/domain/core/units';
import { normalizeTitle } from './columns';
import { RowError } from './rowProblem';
import type { Cell } from './rows';

export const KG_PER_UNIT = { kg: 1, lb: KG_PER_POUND };
export const KM_PER_UNIT = { km: 1, m: 0.001, mi: KM_PER_MILE, yd: KM_PER_YARD, ft: 0.0003048 };

export type Unit = keyof typeof KG_PER_UNIT | keyof typeof KM_PER_UNIT;

export type DecimalMark = '.' | ',' | undefined;

const UNIT_SPELLINGS: [Unit, RegExp][] = [
  ['kg', /^(kgs?|kilos?|kilogram\w*|кг|公斤)$/],
  ['lb', /^(lbs?|pounds?|libras?|pfund)$/],
  ['km', /^(kms?|kilomet\w+|км|公里)$/],
  ['m', /^(m|meters?|metres?|metros?|metri|м|米)$/],
  ['mi', /^(mi|miles?|millas?|milhas?|meilen?)$/],
  ['yd', /^(yds?|yards?)$/],
  ['ft', /^(ft|feet)$/],
];

/** Finds a unit among the words of a title or cell. */
export function findUnit(text: string): Unit | undefined {
  const words = normalizeTitle(text).split(' ');
  return UNIT_SPELLINGS.find(([, spelling]) => words.some((word) => spelling.test(word)))?.[0];
}

/** Infers the mark from a number that cannot be a thousands group, such as 82,5. */
export function inferDecimalMark(numberTexts: string[]): DecimalMark {
  const marks = new Set(numberTexts.map((text) => /\d([.,])(\d{1,2}|\d{4,})$/.exec(text)?.[1]));
  if (marks.has('.') === marks.has(',')) return undefined;
  return marks.has('.') ? '.' : ',';
}

/** Spreadsheets may write 5.5E+01, and East Asian keyboards type full-width digits. */
function toPlainNotation(text: string): string {
  const isScientific = /^-?\d([.,]\d+)?e[+-]?\d+$/i.test(text);
  return isScientific ? Number(text.replace(',', '.')).toFixed(10) : text.normalize('NFKC');
}

function isBlank(text: string): boolean {
  return text === '' || text === '-';
}

/** Reads a count, in which "2,400" can only be a thousands group. */
export function readCount(cell: Cell): number | null {
  if (isBlank(cell.text)) return null;
  const count = parseGroupedNumber(toPlainNotation(cell.text));
  if (Number.isNaN(count)) throw new RowError('invalid_number', cell);
  return count;
}

/** Reads a decimal, in which "1,250" depends on the file's decimal mark. */
export function readDecimal(cell: Cell, decimalMark: DecimalMark): number | null {
  const groupedValue = readCount(cell);
  if (groupedValue === null) return null;
  const decimalValue = parseDecimal(toPlainNotation(cell.text));
  if (decimalValue === groupedValue) return decimalValue;
  if (!decimalMark) throw new RowError('ambiguous_number', cell);
  return cell.text.includes(decimalMark) ? decimalValue : groupedValue;
}
