import { memoize } from 'es-toolkit/function';
import { convertUnit } from '@/domain/core/units';
import { RowError } from '@/domain/imports/rowProblem';
import type { Cell } from '@/domain/imports/rows';
import { findUnit, readDecimal, type DecimalMark, type Unit } from '@/domain/imports/quantities';

const AMOUNT_WITH_UNIT = /^(.*\d)\s*([a-z]+)\.?$/i;
const UNITS_WRITTEN_IN_THOUSANDS: (Unit | undefined)[] = ['m', 'yd', 'ft'];

/** Reads the weights or the distances of one file, and converts them to the stored unit. */
export class MeasureReader {
  /** Whether a value was read for which the file names no unit. */
  isUnitMissing = false;

  private readonly findUnit = memoize(findUnit);

  constructor(
    private readonly factors: Partial<Record<Unit, number>>,
    private readonly decimalMark: DecimalMark,
    private readonly defaultUnit: Unit
  ) {}

  /** Takes the unit from the value itself, else its unit column, else its column's title. */
  readMeasure(cell: Cell, unitCell: Cell): number | null {
    const [, amountText = cell.text, suffix] = AMOUNT_WITH_UNIT.exec(cell.text) ?? [];
    const unitText = suffix ?? unitCell.text;
    const statedUnit = this.findUnit(unitText || cell.column);

    const presumedMark =
      UNITS_WRITTEN_IN_THOUSANDS.includes(statedUnit) || amountText.includes(',') ? undefined : '.';
    const amount = readDecimal(
      { column: cell.column, text: amountText },
      this.decimalMark ?? presumedMark
    );
    if (!amount) return amount;

    const factor = this.factors[statedUnit ?? this.defaultUnit];
    if (!factor || (unitText && !statedUnit)) {
      throw new RowError('unknown_unit', { column: cell.column, text: unitText });
    }
    if (!statedUnit) this.isUnitMissing = true;
    return convertUnit(amount, factor);
  }
}
