export type TrainParams = {
  /** Without `routineId` it creates a routine, from a starter routine or a log if one is given. */
  RoutineEditor: { routineId?: string; starterId?: string; logId?: string } | undefined;
  Workout: undefined;
  WorkoutSummary: { logId: string };
  WorkoutLogEditor: { logId: string };
  Exercises: undefined;
  ExercisePicker: undefined;
};
