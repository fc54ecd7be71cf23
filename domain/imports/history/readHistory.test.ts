import { toDisplayWeight } from '@/domain/core/units';
import { readFixture, readHistoryText } from '@/test/support/importFiles';
import { countSets } from './importedLog';

const HEADER = 'Date,Workout Name,Duration,Exercise Name,Set Order,Weight (kg),Reps';
const ROW = '2026-03-02 18:00:00,Legs,1h 4m,Squat (Barbell),1,82.5,5';

describe('the sample exports', () => {
  test.each([
    ['strong-no-unit.csv', 2, 4],
    ['strong-german.csv', 1, 2],
    ['strong-semicolon.csv', 2, 4],
    ['hevy-pounds.csv', 2, 3],
    ['hevy-portuguese.csv', 2, 3],
  ])('%s has %d workouts and %d sets', async (fileName, workoutCount, setCount) => {
    const { records, unreadableRows } = await readHistoryText(readFixture(fileName));

    expect([records.length, countSets(records), unreadableRows]).toEqual([
      workoutCount,
      setCount,
      [],
    ]);
  });

  test.each([
    ['strong-no-unit.csv', true],
    ['strong-german.csv', false],
    ['hevy-pounds.csv', false],
  ])('%s needs a weight unit: %p', async (fileName, expected) => {
    expect((await readHistoryText(readFixture(fileName))).questions.needsWeightUnit).toBe(expected);
  });

  test('set types and converted pounds survive', async () => {
    const { records } = await readHistoryText(readFixture('strong-semicolon.csv'));

    const sets = records[0].sets.map(({ type, weightKg }) => [
      type,
      toDisplayWeight(weightKg, 'imperial'),
    ]);
    expect(sets).toEqual([
      ['warmup', 45],
      ['failure', 135],
      ['failure', 135],
    ]);
  });

  test('a workout of only a run is a running activity', async () => {
    const { records } = await readHistoryText(readFixture('strong-semicolon.csv'));

    expect(records[1]).toMatchObject({ sportType: 'running', distanceKm: 5, movingSeconds: 1477 });
  });

  test('superset 0 is a group', async () => {
    const { records } = await readHistoryText(readFixture('hevy-pounds.csv'));

    expect(records[1].exercises.map(({ supersetId }) => supersetId)).toEqual([0, 0]);
  });
});

describe('another spelling of the same file', () => {
  test.each([
    ['a title and empty rows', `My workouts\r\n\r\n${HEADER}\r\n,,,\r\n${ROW}\r\n`],
    [
      'semicolons and a decimal comma',
      `${HEADER}\n${ROW}`.replaceAll(',', ';').replace('82.5', '82,5'),
    ],
    ['tabs and upper case', `${HEADER.toUpperCase()}\n${ROW}`.replaceAll(',', '\t')],
    ['scientific notation', `${HEADER}\n${ROW.replace('82.5', '8.25E+01')}`],
    [
      'spaces before quoted values',
      `${HEADER}\n${ROW.replace('Legs', '"Legs"')}`.replaceAll(',', ', '),
    ],
    ['a Turkish duration', `${HEADER}\n${ROW.replace('1h 4m', '1s 4d')}`],
    ['a unit as the title', `${HEADER.replace('Weight (kg)', 'kg')}\n${ROW}`],
    ['a unit column', `Weight Unit,${HEADER.replace(' (kg)', '')}\nkg,${ROW}`],
    [
      'French titles',
      `Date,Nom de l'entraînement,Durée,Nom de l'exercice,Ordre de la série,Poids,Réps\n${ROW}`,
    ],
    [
      'Chinese titles',
      `日期,锻炼名称,时长,运动名称,设置顺序,重量,次\n${ROW.replace('1h 4m', '1小时4分钟')}`,
    ],
  ])('with %s gives the same result', async (_, text) => {
    const expected = await readHistoryText(`${HEADER}\n${ROW}`);

    expect((await readHistoryText(text, { weightUnit: 'kg' })).records).toEqual(expected.records);
  });
});

test.each([
  ['felt "heavy"', 'felt "heavy"'],
  ['box of 20"', 'box of 20"'],
  ['a "pause", then up', 'a "pause", then up'],
  ['a \\"pause\\"', 'a "pause"'],
  ['wide grip\\nslow', 'wide grip\nslow'],
])('a note that is written as %j is read as %j', async (writtenNote, note) => {
  const text = [`${HEADER},Notes`, `${ROW},"${writtenNote}"`, `${ROW},""`].join('\n');

  const { records } = await readHistoryText(text);

  expect(records).toMatchObject([{ exercises: [{ note }], sets: [{ reps: 5 }, { reps: 5 }] }]);
});

test('a note row adds its note and no set', async () => {
  const noteRow = `${ROW.replace('1,82.5,5', 'Note,,')},Belt`;

  const { records } = await readHistoryText([`${HEADER},Notes`, noteRow, ROW].join('\n'));

  expect(records).toMatchObject([{ exercises: [{ note: 'Belt' }], sets: [{ reps: 5 }] }]);
});

test('a failed attempt keeps its 0 reps', async () => {
  const { records } = await readHistoryText(`${HEADER}\n${ROW.replace('.5,5', '.5,0')}`);

  expect(records[0].sets).toMatchObject([{ weightKg: 82.5, reps: 0 }]);
});

test('a timed set of an unknown type is not taken for a rest timer', async () => {
  const { records } = await readHistoryText(
    'start_time,exercise_title,set_type,duration_seconds\n2026-03-02,Plank,amrap,60'
  );

  expect(records[0].sets).toMatchObject([{ seconds: 60 }]);
});

describe('a bad row', () => {
  test.each([
    [ROW.replace('82.5', 'n/a'), 'invalid_number'],
    [ROW.replace('82.5', '82,5'), 'column_count'],
    [ROW.replace('82.5', '9000'), 'out_of_range'],
    [ROW.replace('82.5', '13 st'), 'unknown_unit'],
    [ROW.replace('03-02', '02-30'), 'invalid_date'],
    [ROW.replace('2026', '2062'), 'future_date'],
    [ROW.replace('Squat (Barbell)', ''), 'missing_value'],
    [ROW.replace('.5,5', ''), 'cut_off'],
    [ROW.replace('Legs,1h 4m', '"Legs,"1h 4m"'), 'misplaced_quote'],
  ])('%j is reported as %s, and the other rows are read', async (badRow, reason) => {
    const { records, unreadableRows } = await readHistoryText([HEADER, badRow, ROW].join('\n'));

    expect(unreadableRows).toMatchObject([{ rowNumber: 2, reason }]);
    expect(countSets(records)).toBe(1);
  });

  test('with a number that could be thousands or decimals is reported', async () => {
    const { unreadableRows } = await readHistoryText(
      `${HEADER}\n${ROW.replace('82.5', '"1,250"')}`
    );

    expect(unreadableRows).toMatchObject([{ reason: 'ambiguous_number', value: '1,250' }]);
  });

  test('with a quote that is never closed refuses the file', async () => {
    await expect(
      readHistoryText([HEADER, ROW.replace('Legs', '"Legs'), ROW].join('\n'))
    ).rejects.toMatchObject({ code: 'import_unclosed_quote', params: { rowNumber: 2 } });
  });
});
