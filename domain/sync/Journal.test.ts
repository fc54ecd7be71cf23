import { randomBytes } from 'node:crypto';
import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import { buildActivity, buildExercise, buildWorkout } from '@/dev/fixtures/train';
import { DAY_MS, MINUTE_MS } from '@/domain/core/time';
import { KG_PER_POUND } from '@/domain/core/units';
import { listCatalogueExercises } from '@/domain/train/catalogue';
import {
  advanceTime,
  createServer,
  createStorage,
  startDevice,
} from '@/test/support/simulatedSync';
import { decodeSegment } from './journalFormat';

jest.useFakeTimers();

const ANDROID_LIMITS = { maxValueLength: 2_000_000, maxTotalLength: 6_000_000 };
/** Safari counts two bytes for each character toward its 5 MB. */
const BROWSER_LIMITS = { maxTotalLength: 2_500_000 };

/** Random exercises and weights in pounds, which compress worse than a real history. */
function buildVariedWorkouts(workoutCount, setsPerExercise) {
  const set = fc.record({
    reps: fc.integer({ min: 3, max: 15 }),
    weightKg: fc.integer({ min: 2, max: 80 }).map((step) => step * 5 * KG_PER_POUND),
  });
  const exerciseId = fc.constantFrom(...listCatalogueExercises().map(({ id }) => id));
  const sets = fc.array(set, { minLength: setsPerExercise, maxLength: setsPerExercise });
  const exercises = fc.array(fc.tuple(exerciseId, sets), { minLength: 5, maxLength: 5 });
  return fc
    .sample(exercises, { seed: 1, numRuns: workoutCount, unbiased: true })
    .map((entries, index) =>
      buildWorkout(
        entries.map((entry) => buildExercise(...entry)),
        { startedAt: Date.now() - index * DAY_MS, timeZone: 'utc' }
      )
    );
}

async function startOfflineDevice(limits) {
  const device = await startDevice(createServer(), { storage: createStorage(limits) });
  await device.setOnline(false);
  return device;
}

function findSegmentKey(storage, entryType) {
  const segments = [...storage.values];
  return segments.find(([, value]) =>
    decodeSegment(value).some(({ type }) => type === entryType)
  )[0];
}

describe('capacity', () => {
  test("800 workouts with 14,000 sets are all there after a restart, within Android's limits", async () => {
    const logs = [...buildVariedWorkouts(400, 3), ...buildVariedWorkouts(400, 4)];
    const device = await startOfflineDevice(ANDROID_LIMITS);

    await device.saveLogs(logs);
    await device.restart();

    expect(device.listLogs().flatMap((log) => log.sets)).toHaveLength(14_000);
    expect(sortBy(device.listLogs(), ['id'])).toMatchObject(sortBy(logs, ['id']));
  });

  test("2,000 workouts of 20 sets are saved and uploaded within a browser's limit", async () => {
    const device = await startOfflineDevice(BROWSER_LIMITS);

    await device.saveLogs(buildVariedWorkouts(2000, 4));
    await device.setOnline(true);
    await device.restart();

    expect(device.listLogs()).toHaveLength(2000);
    expect(device.engine.listPendingChanges()).toEqual([]);
    expect(device.storage.getTotalLength()).toBeLessThan(1_000_000);
  });

  test('logs with long notes that do not compress are split into values under 2 MB', async () => {
    const buildNotedExercise = () => ({
      ...buildExercise('plank', [{ seconds: 60 }]),
      note: randomBytes(3750).toString('base64'),
    });
    const device = await startOfflineDevice(ANDROID_LIMITS);

    await device.saveLogs(range(50).map(() => buildWorkout(range(10).map(buildNotedExercise))));
    await device.restart();

    expect(device.listLogs()).toHaveLength(50);
  });

  test('a save that does not fit is refused, and leaves nothing behind', async () => {
    const device = await startOfflineDevice({ maxTotalLength: 60_000 });
    const earlierLog = buildActivity();
    await device.saveLogs([earlierLog]);

    await expect(device.saveLogs(buildVariedWorkouts(300, 4))).rejects.toMatchObject({
      code: 'storage_failed',
    });

    expect(device.listLogs()).toMatchObject([earlierLog]);
    await device.restart();
    expect(device.listLogs()).toMatchObject([earlierLog]);
  });

  test('many small saves are merged into few values', async () => {
    const device = await startDevice(createServer());

    for (const index of range(150)) await device.saveLogs([buildActivity({ kcal: index })]);
    await device.restart();

    expect(device.listLogs()).toHaveLength(150);
    expect(device.storage.values.size).toBeLessThan(20);
  });
});

describe('stored format', () => {
  test('text outside ASCII survives a restart', async () => {
    const log = buildActivity({ note: 'Día de pierna 🏋️‍♀️ 深蹲 \\u0041 \u2028.' });
    const device = await startOfflineDevice();

    await device.saveLogs([log]);
    await device.restart();

    expect(device.listLogs()).toMatchObject([log]);
  });

  test('a newer format fails to load and is left untouched', async () => {
    const device = await startOfflineDevice();
    device.storage.values.set('future', '2:AAAA');

    await expect(device.restart()).rejects.toThrow('newer format version');

    expect(device.storage.values.get('future')).toBe('2:AAAA');
  });

  test('the records of a corrupt value are fetched again', async () => {
    const server = createServer();
    await (await startDevice(server)).saveLogs([buildActivity()]);
    await advanceTime(MINUTE_MS);
    const device = await startDevice(server);
    device.storage.values.set(findSegmentKey(device.storage, 'confirmed'), '1:corrupt');

    await device.restart();
    await device.setOnline(true);

    expect(device.listLogs()).toHaveLength(1);
  });
});

describe('two browser tabs', () => {
  test("neither loses the other's queued changes", async () => {
    const firstTab = await startOfflineDevice();
    const secondTab = await startDevice(createServer(), { storage: firstTab.storage });
    await secondTab.setOnline(false);

    for (const index of range(40)) {
      await [firstTab, secondTab][index % 2].saveLogs([buildActivity()]);
    }
    await firstTab.restart();

    expect(firstTab.engine.listPendingChanges()).toHaveLength(40);
  });

  test('one finds every record when the other merges segments while it is loading', async () => {
    const firstTab = await startOfflineDevice();
    for (const kcal of range(5)) await firstTab.saveLogs([buildActivity({ kcal })]);
    const keysBeforeMerge = await firstTab.storage.listKeys();
    for (const kcal of range(10)) await firstTab.saveLogs([buildActivity({ kcal })]);
    jest.spyOn(firstTab.storage, 'listKeys').mockResolvedValueOnce(keysBeforeMerge);

    const secondTab = await startDevice(createServer(), { storage: firstTab.storage });

    expect(secondTab.listLogs()).toHaveLength(15);
  });
});
