import { round } from 'es-toolkit/math';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const KG_PER_POUND = 0.45359237;
export const KM_PER_MILE = 1.609344;
export const KM_PER_YARD = 0.0009144;

export const WEIGHT_UNITS = { metric: 'kg', imperial: 'lb' } as const;
export const DISTANCE_UNITS = { metric: 'km', imperial: 'mi' } as const;

/** A weight in pounds with two decimals has at most ten decimals in kilograms. */
const CONVERSION_PRECISION = 10;

// Stored values are metric and exact. Only displayed values are rounded, so nothing drifts.

/** Multiplies without floating-point noise, so that a typed and an imported value compare equal. */
export function convertUnit(amount: number, factor: number): number {
  return factor === 1 ? amount : round(amount * factor, CONVERSION_PRECISION);
}

export function toKilograms(weight: number, units: UnitSystem): number {
  return units === 'metric' ? weight : convertUnit(weight, KG_PER_POUND);
}

export function toDisplayWeight(kilograms: number, units: UnitSystem): number {
  return round(units === 'metric' ? kilograms : kilograms / KG_PER_POUND, 2);
}

export function toKilometers(distance: number, units: UnitSystem): number {
  return units === 'metric' ? distance : convertUnit(distance, KM_PER_MILE);
}

export function toDisplayDistance(kilometers: number, units: UnitSystem): number {
  return round(units === 'metric' ? kilometers : kilometers / KM_PER_MILE, 3);
}
