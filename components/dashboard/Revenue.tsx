import { useNavigation } from '@react-navigation/native';
import { round } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/components/charts/BarChart';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { Section } from '@/components/ui/Section';
import type { RevenueTrend } from '@/domain/dashboard/revenueTrend';
import { useFormatter } from '@/hooks/core/useFormatter';

const MIN_ABBREVIATED_EUROS = 10_000;

export function RevenueHero({ trend }: { trend: RevenueTrend }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatPercent } = useFormatter();
  const { netCents, lastMonthNetCents, comparisonNetCents, changeRatio } = trend;

  function formatChange(ratio: number): string {
    return (ratio < 0 ? '−' : '+') + formatPercent(Math.abs(ratio));
  }

  return (
    <HeroCard
      label={t('dashboard.revenue.title')}
      figure={formatMoney(netCents)}
      caption={t('dashboard.revenue.comparison', { comparisonNetCents, lastMonthNetCents })}
      badge={changeRatio === null ? undefined : formatChange(changeRatio)}
      onPress={() => navigation.navigate('Finances')}
    />
  );
}

export function RevenueChart({ trend }: { trend: RevenueTrend }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatNumber } = useFormatter();
  const title = t('dashboard.revenue.chart');

  function formatEuros(cents: number): string {
    const euros = Math.round(cents / 100);
    if (Math.abs(euros) < MIN_ABBREVIATED_EUROS) return formatNumber(euros);
    return t('dashboard.revenue.thousands', { value: formatNumber(round(euros / 1000, 1)) });
  }

  const bars = trend.months.map(({ startDate, netCents }) => ({
    label: formatDate(startDate, 'month'),
    value: netCents,
    valueLabel: formatEuros(netCents),
  }));

  return (
    <Section
      title={title}
      link={{ label: t('finances.title'), onPress: () => navigation.navigate('Finances') }}>
      <Card>
        <BarChart title={title} bars={bars} emptyMessage={t('dashboard.revenue.empty')} />
      </Card>
    </Section>
  );
}
