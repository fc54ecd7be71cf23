import { useMemo } from 'react';
import { chooseTip, type CoachTip } from '@/domain/coach/tips';
import { weightEntryCollection } from '@/domain/nutrition/schemas';
import { workoutLogCollection } from '@/domain/train/schemas';
import { useGoal } from '@/hooks/activity/useGoal';
import { useToday } from '@/hooks/core/useNow';
import { useDayMeals } from '@/hooks/nutrition/useMeals';
import { useLoadableRecords } from '@/hooks/sync/useRecords';

/** Returns null while a new device is fetching the records that the tip depends on. */
export function useCoachTip(): CoachTip | null {
  const today = useToday();
  const { goal } = useGoal();
  const workouts = useLoadableRecords(workoutLogCollection).data;
  const weights = useLoadableRecords(weightEntryCollection).data;
  const todayMeals = useDayMeals(today).data;

  return useMemo(() => {
    if (!workouts || !weights || !todayMeals) return null;
    return chooseTip({ today, goal, workouts, weights, todayMeals });
  }, [today, goal, workouts, weights, todayMeals]);
}
