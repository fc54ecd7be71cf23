import { buildActiveWorkout, buildStraightSets, completePlannedSet } from '@/test/support/workouts';
import { listRecordSets } from './recordSets';

function listRecordReps(completedReps, standingRecords) {
  let workout = buildActiveWorkout([buildStraightSets('pull-up', 3, {})]);
  completedReps.forEach((reps, setKey) => {
    workout = completePlannedSet(workout, 0, setKey, { reps });
  });
  return listRecordSets(workout.exercises[0], standingRecords).map((set) => set.reps);
}

test('only the best set above the standing record is a record', () => {
  expect(listRecordReps([11, 12, 12], [{ metric: 'maxReps', value: 10 }])).toEqual([12]);
});

test('equalling the standing record is no record', () => {
  expect(listRecordReps([10], [{ metric: 'maxReps', value: 10 }])).toEqual([]);
});
