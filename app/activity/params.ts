export type ActivityParams = {
  History: undefined;
  Progress: undefined;
  LogDetail: { logId: string };
  /** Edits `logId`, or creates a log that starts with the values of `templateLogId` or on `date`. */
  ActivityEditor: { logId?: string; templateLogId?: string; date?: string } | undefined;
  ExerciseDetail: { exerciseId: string };
};
