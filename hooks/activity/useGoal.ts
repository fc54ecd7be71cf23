import { useMemo } from 'react';
import { Refusal } from '@/domain/core/refusal';
import { goalCollection, type Goal } from '@/domain/nutrition/schemas';
import type { SyncedRecord } from '@/domain/sync/schemas';
import { useIdentity } from '@/hooks/auth/useAccount';
import { useAction, type Action } from '@/hooks/core/useAction';
import { useRecord } from '@/hooks/sync/useRecords';
import { getSyncEngine, saveRecords } from '@/store/records';

export type GoalValues = Omit<Goal, keyof SyncedRecord>;

/** 20% protein, 50% carbohydrate and 30% fat. */
const DEFAULT_GOAL: GoalValues = {
  targetWeightKg: null,
  kcal: 2000,
  proteinG: 100,
  carbsG: 250,
  fatG: 67,
  weeklyWorkouts: 3,
};

interface GoalState {
  goal: Goal;
  /** Whether the user has never saved a goal. */
  isDefault: boolean;
  saveGoal: Action<Partial<GoalValues>, void>;
}

export function useGoal(): GoalState {
  const { userId } = useIdentity();
  const savedGoal = useRecord(goalCollection, userId);
  const goal = useMemo(
    () => savedGoal ?? { ...DEFAULT_GOAL, id: userId, userId, updatedAt: 0 },
    [savedGoal, userId]
  );
  const saveGoal = useAction(async (changes: Partial<GoalValues>) => {
    // On a new device, the defaults would replace a goal that has not been downloaded yet.
    if (!savedGoal && !getSyncEngine().getDownloader(goalCollection).hasCompleted) {
      throw new Refusal('offline');
    }
    await saveRecords(goalCollection, [{ ...goal, ...changes }]);
  });
  return { goal, isDefault: savedGoal === null, saveGoal };
}
