import { createAccount } from '@/dev/fixtures/auth';
import { askQuestion } from '@/dev/fixtures/coach';
import { buildFood, buildGoal, buildMeal } from '@/dev/fixtures/nutrition';
import { insertRecords } from '@/dev/fixtures/sync';
import { buildExercise, buildWorkout, createLogs } from '@/dev/fixtures/train';
import {
  goalCollection,
  mealEntryCollection,
  weightEntryCollection,
} from '@/domain/nutrition/schemas';
import { buildWeightEntry } from '@/domain/nutrition/weights';
import { setUpBackend } from '@/test/support/setUpBackend';
import { setUpModelServer } from '@/test/support/setUpModelServer';

const NO_LOGS = { workouts: [], dailyNutrition: [], weights: [] };

const backend = setUpBackend();
const modelServer = setUpModelServer();
let account;

beforeEach(async () => {
  backend.coachModel = modelServer.createClient();
  account = await createAccount(backend, { displayName: 'Private Name' });
});

async function insertDayLogs({ userId }, date) {
  const exercises = [buildExercise('squat-barbell', [{ weightKg: 100, reps: 5 }])];
  const workout = buildWorkout(exercises, {
    startedAt: Date.parse(date),
    name: 'Private title',
    note: 'Private note',
  });
  await createLogs(backend, userId, [workout]);
  await insertRecords(backend, mealEntryCollection, userId, [buildMeal(buildFood(), date)]);
  await insertRecords(backend, weightEntryCollection, userId, [
    buildWeightEntry(userId, { date, kg: 70 }),
  ]);
}

async function captureRequest() {
  await askQuestion(backend, account, { text: 'What next?' });
  return modelServer.requests.at(-1);
}

async function captureUserData() {
  const { body } = await captureRequest();
  return JSON.parse(body.messages[1].content);
}

test('the request holds the key, the model name, instructions and one user message', async () => {
  const { headers, body } = await captureRequest();

  expect(headers.authorization).toBe('Bearer test-key');
  expect(body).toEqual({
    model: 'test-model',
    messages: [
      { role: 'system', content: expect.any(String) },
      { role: 'user', content: expect.any(String) },
    ],
  });
});

test('the user message is the question, the goals and the logs of 14 days', async () => {
  const { id, ...goals } = buildGoal(account.userId);
  await insertRecords(backend, goalCollection, account.userId, [{ id, ...goals }]);
  const date = '2027-02-16';
  await insertDayLogs(account, date);

  expect(await captureUserData()).toEqual({
    question: 'What next?',
    today: '2027-03-01',
    goals,
    workouts: [
      {
        date,
        sportType: 'strength',
        durationMin: 60,
        distanceKm: null,
        exercises: [{ name: 'Squat (Barbell)', sets: ['100 kg, 5 reps'] }],
      },
    ],
    dailyNutrition: [{ date, kcal: 200, proteinG: 10, carbsG: 30, fatG: 4 }],
    weights: [{ date, kg: 70 }],
  });
});

test('logs of the fifteenth day back are not sent', async () => {
  await insertDayLogs(account, '2027-02-15');

  expect(await captureUserData()).toMatchObject(NO_LOGS);
});

test("another user's logs are not sent", async () => {
  await insertDayLogs(await createAccount(backend), '2027-03-01');

  expect(await captureUserData()).toMatchObject(NO_LOGS);
});

test('no name, ID, note or earlier question is sent', async () => {
  await insertDayLogs(account, '2027-03-01');
  await askQuestion(backend, account, { text: 'Private question' });

  const request = await captureRequest();

  expect(JSON.stringify(request)).not.toMatch(new RegExp(`Private|${account.userId}`));
});
