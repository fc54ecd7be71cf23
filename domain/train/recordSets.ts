import { beatsRecord, type PersonalRecord } from '@/domain/activity/historyIndex';
import { measureSets } from '@/domain/activity/metrics';
import type { DraftExercise, DraftSet } from './draft';
import { findValueIssue } from './validation';

/** Returns the completed sets of a live workout that would become records if it finished now. */
export function listRecordSets(
  exercise: DraftExercise,
  standingRecords: PersonalRecord[]
): DraftSet[] {
  const completedSets = exercise.sets.filter((set) => set.isCompleted && !findValueIssue(set));
  return standingRecords.flatMap((record) => {
    const measurement = measureSets(record.metric, completedSets);
    return measurement?.set && beatsRecord(measurement.value, record) ? measurement.set : [];
  });
}
