import { round } from 'es-toolkit/math';
import { formatClock, HOUR_SECONDS } from '@/domain/core/duration';
import type { Formatter } from '@/domain/core/formatter';
import type { Sport } from '@/domain/core/sports';
import { KM_PER_MILE, KM_PER_YARD, toDisplayDistance, type UnitSystem } from '@/domain/core/units';

const SPEED_UNITS = { metric: 'km/h', imperial: 'mph' };

type PaceUnits = Record<UnitSystem, { distanceKm: number; symbol: string }>;

const ON_FOOT: PaceUnits = {
  metric: { distanceKm: 1, symbol: 'km' },
  imperial: { distanceKm: KM_PER_MILE, symbol: 'mi' },
};
const ROWING_SPLIT = { distanceKm: 0.5, symbol: '500 m' };

/** Every other sport shows its speed. */
const PACE_UNITS: Partial<Record<Sport, PaceUnits>> = {
  running: ON_FOOT,
  walking: ON_FOOT,
  hiking: ON_FOOT,
  rowing: { metric: ROWING_SPLIT, imperial: ROWING_SPLIT },
  swimming: {
    metric: { distanceKm: 0.1, symbol: '100 m' },
    imperial: { distanceKm: 100 * KM_PER_YARD, symbol: '100 yd' },
  },
};

interface Effort {
  sportType: Sport;
  distanceKm: number | null;
  durationSeconds: number | null;
  movingSeconds: number | null;
}

/** Formats the rate in the sport's usual form, over the moving time if that is known. */
export function formatPaceOrSpeed(
  { sportType, distanceKm, durationSeconds, movingSeconds }: Effort,
  units: UnitSystem,
  { formatNumber }: Formatter
): { name: 'pace' | 'speed'; text: string } | null {
  const seconds = movingSeconds || durationSeconds;
  if (!seconds || !distanceKm || distanceKm < 0) return null;

  const paceUnit = PACE_UNITS[sportType]?.[units];
  if (paceUnit) {
    const paceSeconds = (seconds / distanceKm) * paceUnit.distanceKm;
    return { name: 'pace', text: `${formatClock(paceSeconds)} /${paceUnit.symbol}` };
  }
  const speed = toDisplayDistance((distanceKm / seconds) * HOUR_SECONDS, units);
  return { name: 'speed', text: `${formatNumber(round(speed, 1))} ${SPEED_UNITS[units]}` };
}
