import type { Formatter } from '@/domain/core/formatter';
import { parseDecimal } from '@/domain/core/numbers';
import {
  toDisplayDistance,
  toDisplayWeight,
  toKilograms,
  toKilometers,
  type UnitSystem,
} from '@/domain/core/units';
import type { NumberCodec } from './useParsedText';

/** Converts between stored kilograms and text in `units`. */
export function createWeightCodec(units: UnitSystem, formatter: Formatter): NumberCodec {
  return {
    format: (kilograms) => formatter.formatEditableNumber(toDisplayWeight(kilograms, units)),
    parse(text) {
      const weight = parseDecimal(text);
      return weight === null ? null : toKilograms(weight, units);
    },
  };
}

/** Converts between stored kilometers and text in `units`. */
export function createDistanceCodec(units: UnitSystem, formatter: Formatter): NumberCodec {
  return {
    format: (kilometers) => formatter.formatEditableNumber(toDisplayDistance(kilometers, units)),
    parse(text) {
      const distance = parseDecimal(text);
      return distance === null ? null : toKilometers(distance, units);
    },
  };
}
