export type TrainParams = {
  RoutineEditor: { routineId?: string } | undefined;
  Workout: undefined;
  WorkoutLogEditor: { logId: string };
  Exercises: undefined;
};
