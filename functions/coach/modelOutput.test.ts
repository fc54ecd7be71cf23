import { parseModelOutput } from './modelOutput';

const SQUAT = { exerciseId: 'squat-barbell', setCount: 2, reps: 5, weightKg: 60 };

function buildOutput(exercises) {
  return `Try this.\n\`\`\`json\n${JSON.stringify({ name: 'Legs', exercises })}\n\`\`\``;
}

test('a reply without a block has no routine', () => {
  expect(parseModelOutput(' Rest today. ')).toEqual({
    text: 'Rest today.',
    routine: null,
    hasInvalidRoutine: false,
  });
});

test('a block becomes a routine and leaves the text', () => {
  const set = { reps: 5, weightKg: 60 };

  expect(parseModelOutput(buildOutput([SQUAT]))).toMatchObject({
    text: 'Try this.',
    routine: { name: 'Legs', exercises: [{ kind: 'weighted', sets: [set, set] }] },
  });
});

test('a value that the exercise does not use is dropped', () => {
  const output = buildOutput([{ exerciseId: 'plank', setCount: 1, seconds: 30, reps: 10 }]);

  expect(parseModelOutput(output).routine.exercises[0].sets).toMatchObject([
    { seconds: 30, reps: null },
  ]);
});

test.each([
  ['an unknown exercise', buildOutput([{ ...SQUAT, exerciseId: 'moon-press' }])],
  ['negative reps', buildOutput([{ ...SQUAT, reps: -5 }])],
  ['a million sets', buildOutput([{ ...SQUAT, setCount: 1_000_000 }])],
  ['no exercises', buildOutput([])],
  ['a truncated block', buildOutput([SQUAT]).slice(0, -20)],
])('a routine with %s is rejected', (_, output) => {
  expect(parseModelOutput(output)).toEqual({
    text: 'Try this.',
    routine: null,
    hasInvalidRoutine: true,
  });
});
