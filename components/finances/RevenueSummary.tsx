import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard } from '@/components/ui/HeroCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { REVENUE_METHODS, sumRevenue } from '@/domain/finances/revenue';
import type { RevenueTotal } from '@/domain/finances/schemas';
import { useFormatter } from '@/hooks/core/useFormatter';

function Subtotal({ label, cents }: { label: string; cents: number }): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <View className="flex-1">
      <Text variant="label" color="white">
        {label}
      </Text>
      <Text variant="section" color="white">
        {formatMoney(cents)}
      </Text>
    </View>
  );
}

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
          <ProgressBar label={label} ratio={netCents / totalGrossCents} />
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
    <>
      <HeroCard label={t('finances.net')} figure={formatMoney(netCents)}>
        <View className="flex-row gap-3 border-t border-white/30 pt-3">
          <Subtotal label={t('finances.gross')} cents={grossCents} />
          <Subtotal label={t('finances.refunds')} cents={refundCents} />
        </View>
      </HeroCard>
      {totals.length > 0 && <MethodBreakdown totals={totals} />}
    </>
  );
}
