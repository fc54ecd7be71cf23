import { groupBy } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import type { Firestore } from 'firebase-admin/firestore';
import { listWorkingSets } from '@/domain/activity/metrics';
import type { Collection, StoredDocument } from '@/domain/core/collection';
import { addToDate } from '@/domain/core/time';
import { goalFormSchema } from '@/domain/nutrition/forms';
import { sumNutrients, type Nutrients } from '@/domain/nutrition/nutrients';
import {
  goalCollection,
  mealEntryCollection,
  weightEntryCollection,
  type Goal,
  type MealEntry,
} from '@/domain/nutrition/schemas';
import type { WeightValues } from '@/domain/nutrition/weights';
import type { SyncedRecord } from '@/domain/sync/schemas';
import { listEntrySets } from '@/domain/train/listEntrySets';
import { workoutLogCollection, type LoggedSet, type WorkoutLog } from '@/domain/train/schemas';
import { findDocument, getCollection, listDocuments } from '@/functions/core/documents';

export const SUMMARY_DAY_COUNT = 14;

// These bound the reads and the size of a request to the model.
const MAX_WORKOUT_COUNT = 42;
const MAX_MEAL_COUNT = 700;
const MAX_EXERCISE_COUNT = 12;
const MAX_SET_COUNT = 8;

interface WorkoutSummary extends Pick<
  WorkoutLog,
  'date' | 'sportType' | 'durationMin' | 'distanceKm'
> {
  exercises: { name: string; sets: string[] }[];
}

/** All that the model learns about a user. It holds no name, ID, note or route. */
export interface UserSummary {
  today: string;
  goals: Omit<Goal, keyof SyncedRecord> | null;
  workouts: WorkoutSummary[];
  dailyNutrition: (Nutrients & { date: string })[];
  weights: WeightValues[];
}

function summarizeSet({ weightKg, reps, distanceKm, seconds }: LoggedSet): string {
  return Object.entries({ kg: weightKg, reps, km: distanceKm, s: seconds })
    .flatMap(([unit, value]) => (value ? `${round(value, 2)} ${unit}` : []))
    .join(', ');
}

function summarizeWorkout(log: WorkoutLog): WorkoutSummary {
  const { date, sportType, durationMin, distanceKm } = log;
  const exercises = log.exercises.slice(0, MAX_EXERCISE_COUNT).map(({ name }, index) => ({
    name,
    sets: listWorkingSets(listEntrySets(log, index)).slice(0, MAX_SET_COUNT).map(summarizeSet),
  }));
  return { date, sportType, durationMin, distanceKm, exercises };
}

function summarizeMeals(meals: MealEntry[]): UserSummary['dailyNutrition'] {
  const mealsByDate = groupBy(meals, (meal) => meal.date);
  return Object.entries(mealsByDate).map(([date, dayMeals]) => ({
    date,
    ...sumNutrients(dayMeals),
  }));
}

export async function loadUserSummary(
  db: Firestore,
  userId: string,
  today: string
): Promise<UserSummary> {
  // A deletion marker has no date, so the range excludes it.
  function listRecentRecords<T extends StoredDocument>(
    collection: Collection<T>,
    maxCount: number
  ): Promise<T[]> {
    return listDocuments(
      getCollection(db, collection)
        .where('userId', '==', userId)
        .where('date', '>', addToDate(today, { days: -SUMMARY_DAY_COUNT }))
        .where('date', '<=', today)
        .orderBy('date', 'desc')
        .limit(maxCount)
    );
  }

  const [goal, workouts, meals, weights] = await Promise.all([
    findDocument(db, goalCollection, userId),
    listRecentRecords(workoutLogCollection, MAX_WORKOUT_COUNT),
    listRecentRecords(mealEntryCollection, MAX_MEAL_COUNT),
    listRecentRecords(weightEntryCollection, SUMMARY_DAY_COUNT),
  ]);
  return {
    today,
    goals: goal && goalFormSchema.parse(goal),
    workouts: workouts.map(summarizeWorkout),
    dailyNutrition: summarizeMeals(meals),
    weights: weights.map(({ date, kg }) => ({ date, kg: round(kg, 2) })),
  };
}
