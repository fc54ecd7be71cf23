import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { MACROS, sumNutrients, type Macro } from '@/domain/nutrition/nutrients';
import type { MealEntry } from '@/domain/nutrition/schemas';
import { useGoal } from '@/hooks/activity/useGoal';
import { useFormatter } from '@/hooks/core/useFormatter';

const MAX_LARGE_TEXT_KCAL = 9999;

interface RingProps {
  amount: number;
  target: number;
}

function KcalRing({ amount, target }: RingProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <View accessible role="img" aria-label={t('nutrition.rings.kcal', { amount, target })}>
      <ProgressRing ratio={amount / target} size={108} color={colors.brand}>
        <Text variant={amount > MAX_LARGE_TEXT_KCAL ? 'section' : 'title'} allowFontScaling={false}>
          {formatNumber(amount)}
        </Text>
        <Text variant="caption" color="muted" allowFontScaling={false}>
          {t('nutrition.rings.ofKcal', { target })}
        </Text>
      </ProgressRing>
    </View>
  );
}

function MacroRing({ macro, amount, target }: RingProps & { macro: Macro }): ReactNode {
  const { t } = useTranslation();
  const name = t(`nutrition.macros.${macro}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t('nutrition.rings.macro', { name, amount, target })}
      className="shrink items-center">
      <ProgressRing ratio={amount / target} size={50} color={colors.ink}>
        <Text variant="labelStrong" allowFontScaling={false}>
          {amount}
        </Text>
      </ProgressRing>
      <Text variant="captionStrong" className="mt-1">
        {name}
      </Text>
      <Text variant="caption" color="muted">
        {t('nutrition.rings.ofGrams', { target })}
      </Text>
    </View>
  );
}

/** One day's totals against the user's goal. */
export function NutrientRings({ meals }: { meals: MealEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { goal } = useGoal();
  const totals = sumNutrients(meals);
  const kcalLeft = goal.kcal - totals.kcal;

  return (
    <View className="flex-row flex-wrap items-center justify-center gap-2 rounded-sheet border border-line py-4 pl-4 pr-2">
      <KcalRing amount={totals.kcal} target={goal.kcal} />
      <View className="grow gap-2">
        <Text
          variant="labelStrong"
          color={kcalLeft < 0 ? 'warning' : 'ink'}
          className="text-center">
          {t(`nutrition.rings.${kcalLeft < 0 ? 'over' : 'left'}`, { kcal: Math.abs(kcalLeft) })}
        </Text>
        <View className="flex-row justify-around gap-1">
          {MACROS.map((macro) => (
            <MacroRing key={macro} macro={macro} amount={totals[macro]} target={goal[macro]} />
          ))}
        </View>
      </View>
    </View>
  );
}
