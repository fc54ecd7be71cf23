import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '@/components/charts/LineChart';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { addToDate } from '@/domain/core/time';
import { toDisplayWeight, WEIGHT_UNITS } from '@/domain/core/units';
import type { WeightEntry } from '@/domain/nutrition/schemas';
import { useGoal } from '@/hooks/activity/useGoal';
import { useProfile } from '@/hooks/auth/useAccount';
import { useFormatter } from '@/hooks/core/useFormatter';

const MONTH_COUNTS = [1, 3];

/** `entries` is newest first. The chosen period ends at the newest entry. */
export function WeightTrend({ entries }: { entries: WeightEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatWeight } = useFormatter();
  const { units } = useProfile();
  const { targetWeightKg } = useGoal().goal;
  const [monthCount, setMonthCount] = useState<number | null>(3);
  const [latestEntry] = entries;
  if (!latestEntry) return null;

  const firstDate = monthCount === null ? '' : addToDate(latestEntry.date, { months: -monthCount });
  const points = entries
    .filter(({ date }) => date >= firstDate)
    .map(({ date, kg }) => ({ date, value: toDisplayWeight(kg, units) }))
    .reverse();
  const target = targetWeightKg
    ? {
        value: toDisplayWeight(targetWeightKg, units),
        label: t('nutrition.weight.target', { weight: formatWeight(targetWeightKg) }),
      }
    : undefined;
  const periods = MONTH_COUNTS.map((count) => ({
    value: count,
    label: t('nutrition.weight.months', { count }),
  }));

  return (
    <Card>
      <LineChart
        title={t('nutrition.weight.title')}
        points={points}
        formatValue={(value) => `${formatNumber(value)} ${WEIGHT_UNITS[units]}`}
        target={target}
      />
      <SegmentedControl
        label={t('nutrition.weight.period')}
        options={[...periods, { value: null, label: t('common.all') }]}
        value={monthCount}
        onChange={setMonthCount}
      />
    </Card>
  );
}
