import { formatClock } from '@/domain/core/duration';
import type { Formatter } from '@/domain/core/formatter';
import type { PlannedSet } from '@/domain/train/schemas';
import { i18n } from '@/locales/i18n';

/** Formats the values that a set has: "100 kg × 5", "12 reps", "1:30" or "5 km · 24:37". */
export function formatSet(
  { weightKg, reps, distanceKm, seconds }: Omit<PlannedSet, 'type'>,
  formatter: Formatter
): string {
  const parts: string[] = [];
  if (weightKg && reps !== null) parts.push(`${formatter.formatWeight(weightKg)} × ${reps}`);
  else if (weightKg) parts.push(formatter.formatWeight(weightKg));
  else if (reps) parts.push(i18n.t('train.repCount', { count: reps }));
  if (distanceKm) parts.push(formatter.formatDistance(distanceKm));
  if (seconds) parts.push(formatClock(seconds));
  return parts.join(' · ') || '–';
}
