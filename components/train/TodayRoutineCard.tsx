import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { LoadableView } from '@/components/ui/LoadableView';
import { formatDuration } from '@/domain/core/duration';
import { getDailyPlan, type DailyPlan } from '@/domain/train/dailyPlan';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useToday } from '@/hooks/core/useNow';
import { useRoutineOverviews } from '@/hooks/train/useRoutines';
import { useWorkoutStore } from '@/store/workout';
import { describePlanSize } from './describePlanSize';
import { useStartWorkout } from './useStartWorkout';

function DailyPlanCard({ plan }: { plan: DailyPlan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekday } = useFormatter();
  const startWorkout = useStartWorkout();

  function openTrainTab(): void {
    navigation.navigate('Tabs', { screen: 'Train' });
  }

  switch (plan.status) {
    case 'noRoutines':
      return (
        <HeroCard
          label={t('train.today.scheduled')}
          figure={t('train.today.nothingPlanned')}
          caption={t('train.today.nothingPlannedHint')}>
          <Button variant="onHero" label={t('train.today.planTraining')} onPress={openTrainTab} />
        </HeroCard>
      );
    case 'restDay':
      return (
        <HeroCard
          label={t('common.today')}
          figure={t('train.today.restDay')}
          caption={t('train.today.nextRoutine', {
            name: plan.routine.name,
            weekday: formatWeekday(plan.weekday, 'long'),
          })}>
          <Button variant="onHero" label={t('train.today.chooseWorkout')} onPress={openTrainTab} />
        </HeroCard>
      );
    case 'completed':
      return (
        <HeroCard
          label={t('train.today.scheduled')}
          badge={t('train.today.completed')}
          figure={plan.routine.name}
          caption={formatDuration(plan.log.durationSeconds)}>
          <Button
            variant="onHero"
            label={t('train.today.viewWorkout')}
            onPress={() => navigation.navigate('LogDetail', { logId: plan.log.id })}
          />
        </HeroCard>
      );
    default:
      return (
        <HeroCard
          label={t(`train.today.${plan.status}`)}
          figure={plan.routine.name}
          caption={describePlanSize(plan.routine.exercises)}>
          <Button
            variant="onHero"
            icon={Play}
            label={t('train.start')}
            onPress={() => startWorkout({ routine: plan.routine })}
          />
        </HeroCard>
      );
  }
}

export function TodayRoutineCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  const today = useToday();
  const overviews = useRoutineOverviews();
  // Selecting primitives keeps Home from re-rendering for each completed set.
  const workoutName = useWorkoutStore((state) => state.activeWorkout?.name.trim());
  const startedAt = useWorkoutStore((state) => state.activeWorkout?.startedAt);

  if (startedAt === undefined) {
    return (
      <LoadableView source={overviews}>
        {(routines) => <DailyPlanCard plan={getDailyPlan(routines, today)} />}
      </LoadableView>
    );
  }
  return (
    <HeroCard
      label={t('train.today.inProgress')}
      figure={workoutName || t('train.workout.defaultName')}
      caption={t('train.today.startedAt', { time: formatTime(startedAt) })}>
      <Button
        variant="onHero"
        icon={Play}
        label={t('train.resume')}
        onPress={() => navigation.navigate('Workout')}
      />
    </HeroCard>
  );
}
