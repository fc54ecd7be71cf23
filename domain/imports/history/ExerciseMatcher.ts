import { memoize } from 'es-toolkit/function';
import { findCatalogueExercise } from '@/domain/train/catalogue';
import type { SetField } from '@/domain/train/draft';
import type { Exercise, ExerciseKind, LoggedSet } from '@/domain/train/schemas';
import { findCatalogueExerciseByName, getExerciseKey } from './exerciseNames';
import type { ImportedExercise, ImportedLog } from './importedLog';

const MAX_ID_LENGTH = 200;
const NAMED_EQUIPMENT = ['barbell', 'dumbbell', 'kettlebell', 'machine', 'cable', 'band'] as const;

/** Returns the kind whose records and charts measure the values that `sets` have. */
function inferKind(sets: LoggedSet[]): ExerciseKind {
  const hasValues = (field: SetField): boolean => sets.some((set) => set[field]);
  if (hasValues('reps')) return hasValues('weightKg') ? 'weighted' : 'bodyweight';
  if (hasValues('distanceKm')) return 'distance';
  return hasValues('seconds') ? 'timed' : 'weighted';
}

function groupSetsByExerciseKey(logs: ImportedLog[]): Map<string, LoggedSet[]> {
  const getKey = memoize(getExerciseKey);
  const setsByKey = new Map<string, LoggedSet[]>();
  for (const { exercises, sets } of logs) {
    for (const set of sets) {
      const key = getKey(exercises[set.exerciseIndex]?.name ?? '');
      const exerciseSets = setsByKey.get(key) ?? [];
      exerciseSets.push(set);
      setsByKey.set(key, exerciseSets);
    }
  }
  return setsByKey;
}

/** Keeps a name in any script distinct within the characters that an ID allows. */
function encodeIdPart(text: string): string {
  return text.replace(/[^a-z0-9]/g, (character) => `_${character.charCodeAt(0).toString(36)}`);
}

/** Maps a file's exercises to the user's own or the catalogue's, and creates the rest. */
export class ExerciseMatcher {
  readonly createdExercises: Exercise[] = [];

  private readonly customExercisesByKey: Map<string, Exercise>;
  private readonly setsByKey: Map<string, LoggedSet[]>;
  private readonly matchesByName = new Map<string, Exercise>();

  constructor(
    private readonly idPrefix: string,
    customExercises: Exercise[],
    importedLogs: ImportedLog[]
  ) {
    this.setsByKey = groupSetsByExerciseKey(importedLogs);
    this.customExercisesByKey = new Map(
      customExercises.map((exercise) => [getExerciseKey(exercise.name), exercise])
    );
  }

  matchExercise(imported: ImportedExercise): Exercise {
    const { exerciseId, name } = imported;
    const exportedExercise = exerciseId && findCatalogueExercise(exerciseId);
    if (exportedExercise) return { ...exportedExercise, name };

    const exercise =
      this.matchesByName.get(name) ??
      this.customExercisesByKey.get(getExerciseKey(name)) ??
      (imported.kind ? null : findCatalogueExerciseByName(name)) ??
      this.createExercise(imported);
    this.matchesByName.set(name, exercise);
    return exercise;
  }

  private createExercise({ name, kind: statedKind }: ImportedExercise): Exercise {
    const key = getExerciseKey(name);
    const kind = statedKind ?? inferKind(this.setsByKey.get(key) ?? []);
    const exercise: Exercise = {
      id: `${this.idPrefix}${encodeIdPart(key)}`.slice(0, MAX_ID_LENGTH),
      name,
      kind,
      muscles: [kind === 'distance' ? 'cardio' : 'other'],
      equipment: NAMED_EQUIPMENT.find((equipment) => key.split(' ').includes(equipment)) ?? 'other',
    };
    this.customExercisesByKey.set(key, exercise);
    this.createdExercises.push(exercise);
    return exercise;
  }
}
