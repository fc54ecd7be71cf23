import type { Collection } from '@/domain/core/collection';
import {
  foodCollection,
  goalCollection,
  mealEntryCollection,
  weightEntryCollection,
} from '@/domain/nutrition/schemas';
import {
  customExerciseCollection,
  routineCollection,
  workoutLogCollection,
} from '@/domain/train/schemas';
import type { SyncedRecord } from './schemas';

/** On the server these also hold deletion markers, which a query excludes with `deleted == false`. */
export const SYNCED_COLLECTIONS: Collection<SyncedRecord>[] = [
  routineCollection,
  workoutLogCollection,
  customExerciseCollection,
  goalCollection,
  weightEntryCollection,
  foodCollection,
  mealEntryCollection,
];

/** Holds one document for each user, through which a device reads the server's clock. */
export const CLOCK_PROBE_COLLECTION = { name: 'clockProbes' };
