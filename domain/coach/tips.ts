import { addToDate, countDays, getCalendarRange, listDates } from '@/domain/core/time';
import { sumNutrients } from '@/domain/nutrition/nutrients';
import type { Goal, MealEntry } from '@/domain/nutrition/schemas';

const DAYS_BEFORE_REST = 4;
const LAPSE_DAY_COUNT = 7;
const MIN_PROTEIN_GAP_G = 25;

export type CoachTip =
  | { kind: 'firstWorkout' | 'rest' | 'comeback' | 'weighIn' | 'weeklyGoalMet' | 'consistency' }
  | { kind: 'protein' | 'workoutsLeft'; count: number };

interface TipData {
  today: string;
  goal: Pick<Goal, 'proteinG' | 'weeklyWorkouts' | 'targetWeightKg'>;
  workouts: { date: string }[];
  weights: { date: string }[];
  todayMeals: MealEntry[];
}

function hasRecentRecord(records: { date: string }[], today: string): boolean {
  const firstDate = addToDate(today, { days: -LAPSE_DAY_COUNT });
  return records.some(({ date }) => date >= firstDate);
}

function findStartingTip({ today, workouts }: TipData): CoachTip | null {
  if (workouts.length === 0) return { kind: 'firstWorkout' };
  return hasRecentRecord(workouts, today) ? null : { kind: 'comeback' };
}

function findRecoveryTip({ today, goal, workouts, todayMeals }: TipData): CoachTip | null {
  const workoutDates = new Set(workouts.map(({ date }) => date));
  if (!workoutDates.has(today)) return null;

  const from = addToDate(today, { days: 1 - DAYS_BEFORE_REST });
  const needsRest = listDates({ from, to: today }).every((date) => workoutDates.has(date));
  if (needsRest) return { kind: 'rest' };

  const proteinGapG = goal.proteinG - sumNutrients(todayMeals).proteinG;
  const needsProtein = todayMeals.length > 0 && proteinGapG >= MIN_PROTEIN_GAP_G;
  return needsProtein ? { kind: 'protein', count: proteinGapG } : null;
}

function findWeightTip({ today, goal, weights }: TipData): CoachTip | null {
  const isDue = goal.targetWeightKg !== null && !hasRecentRecord(weights, today);
  return isDue ? { kind: 'weighIn' } : null;
}

function findWeeklyGoalTip({ today, goal, workouts }: TipData): CoachTip | null {
  if (goal.weeklyWorkouts === 0) return null;
  const { from, to } = getCalendarRange(today, 'week');
  const weekWorkouts = workouts.filter(({ date }) => date >= from && date <= to);
  const remainingCount = goal.weeklyWorkouts - weekWorkouts.length;
  if (remainingCount <= 0) return { kind: 'weeklyGoalMet' };

  const isReachable = remainingCount <= countDays({ from: today, to });
  return isReachable ? { kind: 'workoutsLeft', count: remainingCount } : null;
}

/** Needs no model, so a tip works offline and spends none of the user's messages. */
export function chooseTip(data: TipData): CoachTip {
  return (
    findStartingTip(data) ??
    findRecoveryTip(data) ??
    findWeightTip(data) ??
    findWeeklyGoalTip(data) ?? { kind: 'consistency' }
  );
}
