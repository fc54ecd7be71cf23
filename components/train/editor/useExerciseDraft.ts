import { isEqual } from 'es-toolkit/predicate';
import { useMemo, useState } from 'react';
import type { DraftExercise } from '@/domain/train/draft';
import type { DraftController } from './types';

interface ExerciseDraft {
  exercises: DraftExercise[];
  controller: DraftController;
  isDirty: boolean;
}

/** Holds the exercises of an editor whose changes are stored only by Save. */
export function useExerciseDraft(
  mode: 'routine' | 'log',
  createInitialExercises: () => DraftExercise[]
): ExerciseDraft {
  const [initialExercises] = useState(createInitialExercises);
  const [exercises, applyEdit] = useState(initialExercises);
  const controller = useMemo(() => ({ mode, applyEdit }), [mode]);
  return { exercises, controller, isDirty: !isEqual(exercises, initialExercises) };
}
