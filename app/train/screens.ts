import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import { ExercisePickerScreen } from './ExercisePickerScreen';
import { ExercisesScreen } from './ExercisesScreen';
import type { TrainParams } from './params';
import { RoutineEditorScreen } from './RoutineEditorScreen';
import { WorkoutLogEditorScreen } from './WorkoutLogEditorScreen';
import { WorkoutScreen } from './WorkoutScreen';
import { WorkoutSummaryScreen } from './WorkoutSummaryScreen';

export const trainScreens: ScreenDefinitions<TrainParams> = {
  RoutineEditor: { component: RoutineEditorScreen, path: 'routines/edit' },
  Workout: { component: WorkoutScreen, path: 'workout' },
  WorkoutSummary: { component: WorkoutSummaryScreen, path: 'workouts/:logId/summary' },
  WorkoutLogEditor: { component: WorkoutLogEditorScreen, path: 'workouts/:logId/edit' },
  Exercises: { component: ExercisesScreen, path: 'exercises' },
  ExercisePicker: { component: ExercisePickerScreen, path: 'exercise-picker' },
};
