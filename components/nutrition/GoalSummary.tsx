import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { StatCard } from '@/components/ui/StatCard';
import { Text } from '@/components/ui/Text';
import { MACROS } from '@/domain/nutrition/nutrients';
import { useGoal } from '@/hooks/activity/useGoal';
import { useFormatter } from '@/hooks/core/useFormatter';

const TARGET_TOLERANCE_KG = 0.05;

interface GoalSummaryProps {
  latestWeightKg: number | undefined;
  onEdit(): void;
}

export function GoalSummary({ latestWeightKg, onEdit }: GoalSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const { goal, isDefault } = useGoal();
  const { targetWeightKg, weeklyWorkouts } = goal;

  function describeWeightGap(): string {
    if (targetWeightKg === null) return t('nutrition.goals.notSet');
    if (latestWeightKg === undefined) return t('nutrition.weight.empty.title');
    const gapKg = latestWeightKg - targetWeightKg;
    if (Math.abs(gapKg) < TARGET_TOLERANCE_KG) return t('nutrition.weight.onTarget');
    const weight = formatWeight(Math.abs(gapKg));
    return t(`nutrition.weight.${gapKg > 0 ? 'above' : 'below'}`, { weight });
  }

  return (
    <View className="gap-3">
      <HeroCard
        label={t('nutrition.goals.daily')}
        figure={t('nutrition.kcal', { kcal: goal.kcal })}
        badge={isDefault ? t('nutrition.goals.standard') : undefined}>
        <View className="flex-row">
          {MACROS.map((macro) => (
            <View key={macro} accessible className="flex-1">
              <Text variant="section" color="white">
                {t('nutrition.grams', { grams: goal[macro] })}
              </Text>
              <Text variant="label" color="white">
                {t(`nutrition.macros.${macro}`)}
              </Text>
            </View>
          ))}
        </View>
        <Button variant="onHero" size="small" label={t('nutrition.goals.edit')} onPress={onEdit} />
      </HeroCard>
      <View className="flex-row gap-3">
        <StatCard
          icon={Target}
          label={t('nutrition.goals.targetWeight')}
          value={targetWeightKg ? formatWeight(targetWeightKg) : '–'}
          caption={describeWeightGap()}
          onPress={onEdit}
        />
        <StatCard
          icon={Dumbbell}
          label={t('nutrition.goals.workouts')}
          value={weeklyWorkouts > 0 ? String(weeklyWorkouts) : '–'}
          caption={t(weeklyWorkouts > 0 ? 'nutrition.goals.perWeek' : 'nutrition.goals.notSet')}
          onPress={onEdit}
        />
      </View>
    </View>
  );
}
