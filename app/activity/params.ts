export type ActivityParams = {
  History: undefined;
  Progress: undefined;
  LogDetail: { logId: string };
  ActivityEditor: { logId?: string } | undefined;
  ExerciseDetail: { exerciseId: string };
};
