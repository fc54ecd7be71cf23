import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { HeroCard } from '@/components/ui/HeroCard';
import { IntegerField } from '@/components/ui/NumberField';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { goalSchema } from '@/domain/nutrition/schemas';
import { useGoal } from '@/hooks/activity/useGoal';
import { useWeekProgress } from '@/hooks/activity/useWeekProgress';
import { useZodForm } from '@/hooks/core/useZodForm';
import type { WeekProps } from './WeeklyVolumeChart';

const weeklyGoalSchema = goalSchema.pick({ weeklyWorkouts: true });

function WeeklyGoalForm({ onSaved }: { onSaved(): void }): ReactNode {
  const { t } = useTranslation();
  const { goal, saveGoal } = useGoal();
  const form = useZodForm(weeklyGoalSchema, { weeklyWorkouts: goal.weeklyWorkouts });
  const submitForm = form.handleSubmit(async (values) => {
    const outcome = await saveGoal.run(values);
    if (outcome.ok) onSaved();
  });

  return (
    <>
      <FormField control={form.control} name="weeklyWorkouts">
        {(field) => (
          <IntegerField
            {...field}
            label={t('activity.goal.label')}
            hint={t('activity.goal.hint')}
          />
        )}
      </FormField>
      <SubmitButton action={saveGoal} label={t('common.save')} onPress={submitForm} />
    </>
  );
}

export function WeeklyGoalCard({
  timeline,
  date,
  isCurrentWeek,
}: WeekProps & { isCurrentWeek: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { weeklyWorkouts } = useGoal().goal;
  const { totals, totalTexts, streakText } = useWeekProgress(timeline, date);

  function getCaption(): string | undefined {
    const remainingCount = weeklyWorkouts - totals.workoutCount;
    if (weeklyWorkouts === 0) return undefined;
    if (remainingCount <= 0) return t('activity.week.goalReached');
    const textName = isCurrentWeek ? 'goalRemaining' : 'goalMissed';
    return t(`activity.week.${textName}`, { count: remainingCount });
  }

  return (
    <HeroCard
      label={t(isCurrentWeek ? 'activity.week.thisWeek' : 'activity.week.selectedWeek')}
      figure={totalTexts.workoutCount}
      caption={getCaption()}
      badge={isCurrentWeek || totals.workoutCount > 0 ? streakText : undefined}>
      <Button
        variant="onHero"
        size="small"
        label={t(weeklyWorkouts > 0 ? 'activity.goal.change' : 'activity.goal.set')}
        className="self-start"
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        isOpen={isEditing}
        title={t('activity.goal.title')}
        onClose={() => setIsEditing(false)}>
        <WeeklyGoalForm onSaved={() => setIsEditing(false)} />
      </Sheet>
    </HeroCard>
  );
}
