import { findCatalogueExercise } from '@/domain/train/catalogue';
import type { Exercise, ExerciseKind, LoggedSet } from '@/domain/train/schemas';
import { findCatalogueExerciseByName, getExerciseKey } from './exerciseNames';
import type { ImportedExercise } from './importedLog';

const MAX_ID_LENGTH = 200;
const NAMED_EQUIPMENT = ['barbell', 'dumbbell', 'kettlebell', 'machine', 'cable', 'band'] as const;

function inferKind(sets: LoggedSet[]): ExerciseKind {
  if (sets.some((set) => set.distanceKm)) return 'distance';
  // A weighted exercise can also be logged without weight, so it is the safe default.
  return sets.some((set) => set.seconds) && !sets.some((set) => set.reps) ? 'timed' : 'weighted';
}

/** Keeps a name in any script distinct within the characters that an ID allows. */
function encodeIdPart(text: string): string {
  return text.replace(/[^a-z0-9]/g, (character) => `_${character.charCodeAt(0).toString(36)}`);
}

/** Maps a file's exercises to the user's own or the catalogue's, and creates the rest. */
export class ExerciseMatcher {
  readonly createdExercises: Exercise[] = [];

  private readonly customExercisesByKey: Map<string, Exercise>;
  private readonly matchesByName = new Map<string, Exercise>();

  constructor(
    private readonly idPrefix: string,
    customExercises: Exercise[]
  ) {
    this.customExercisesByKey = new Map(
      customExercises.map((exercise) => [getExerciseKey(exercise.name), exercise])
    );
  }

  matchExercise(imported: ImportedExercise, sets: LoggedSet[]): Exercise {
    const { exerciseId, name } = imported;
    const exportedExercise = exerciseId && findCatalogueExercise(exerciseId);
    if (exportedExercise) return { ...exportedExercise, name };

    const exercise =
      this.matchesByName.get(name) ??
      this.customExercisesByKey.get(getExerciseKey(name)) ??
      (imported.kind ? null : findCatalogueExerciseByName(name)) ??
      this.createExercise(name, imported.kind ?? inferKind(sets));
    this.matchesByName.set(name, exercise);
    return exercise;
  }

  private createExercise(name: string, kind: ExerciseKind): Exercise {
    const key = getExerciseKey(name);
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
