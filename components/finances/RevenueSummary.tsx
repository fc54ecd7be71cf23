import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Columns } from '@/components/ui/Columns';
import { HeroCard } from '@/components/ui/HeroCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { StatCard } from '@/components/ui/StatCard';
import { Text } from '@/components/ui/Text';
import { REVENUE_METHODS, sumRevenue } from '@/domain/finances/revenue';
import type { RevenueTotal } from '@/domain/finances/schemas';
import { useFormatter } from '@/hooks/core/useFormatter';

function MethodBreakdown({ totals }: { totals: RevenueTotal[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const totalGrossCents = sumRevenue(totals).grossCents;
  const rows = REVENUE_METHODS.map((method) => ({
    label: t(`common.paymentMethods.${method}`),
    ...sumRevenue(totals, [method]),
  })).filter(({ grossCents, refundCents }) => grossCents > 0 || refundCents > 0);

  return (
    <Section title={t('finances.byMethod')}>
      {rows.map(({ label, grossCents, refundCents, netCents }) => (
        <View key={label} className="gap-1.5">
          <View className="flex-row justify-between gap-3">
            <Text variant="label">{label}</Text>
            <Text variant="labelStrong">{formatMoney(netCents)}</Text>
          </View>
          <ProgressBar label={label} ratio={grossCents / totalGrossCents} />
          {refundCents > 0 && (
            <Text variant="caption" color="muted">
              {t('finances.methodDetail', { grossCents, refundCents })}
            </Text>
          )}
        </View>
      ))}
    </Section>
  );
}

export function RevenueSummary({ totals }: { totals: RevenueTotal[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { grossCents, refundCents, netCents } = sumRevenue(totals);

  return (
    <Columns>
      <View className="gap-3">
        <HeroCard label={t('finances.net')} figure={formatMoney(netCents)} />
        <View className="flex-row gap-3">
          <StatCard label={t('finances.gross')} value={formatMoney(grossCents)} />
          <StatCard label={t('finances.refunds')} value={formatMoney(refundCents)} />
        </View>
      </View>
      {totals.length > 0 && <MethodBreakdown totals={totals} />}
    </Columns>
  );
}
