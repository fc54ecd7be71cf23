import { formatDuration } from '@/domain/core/duration';
import type { Formatter } from '@/domain/core/formatter';
import type { SetField } from '@/domain/train/draft';
import type { ResolvedSet } from '@/domain/train/setDefaults';
import { MAX_SET_VALUES, type SetIssue } from '@/domain/train/validation';
import { i18n } from '@/locales/i18n';

export function getSetName({ set, setNumber }: ResolvedSet): string {
  return i18n.t(set.type === 'warmup' ? 'train.sets.warmupName' : 'train.sets.name', { setNumber });
}

export function describeSetIssue({ field, code }: SetIssue, formatter: Formatter): string {
  const valueFormatters: Record<SetField, (value: number) => string> = {
    weightKg: formatter.formatWeight,
    reps: formatter.formatNumber,
    distanceKm: formatter.formatDistance,
    seconds: formatDuration,
  };
  return i18n.t(`train.setIssues.${code}`, {
    field: i18n.t(`train.setFields.${field}`),
    limit: valueFormatters[field](MAX_SET_VALUES[field]),
  });
}
