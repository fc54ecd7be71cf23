import { askQuestion } from '@/dev/fixtures/coach';
import { insertDocument } from '@/dev/fixtures/insertDocuments';
import { buildFood, buildGoal, buildMeal } from '@/dev/fixtures/nutrition';
import { insertRecords } from '@/dev/fixtures/sync';
import { buildActivity, buildExercise, createLogs, createRoutine } from '@/dev/fixtures/train';
import {
  foodCollection,
  goalCollection,
  mealEntryCollection,
  weightEntryCollection,
} from '@/domain/nutrition/schemas';
import { buildWeightEntry } from '@/domain/nutrition/weights';
import { preferencesCollection } from '@/domain/settings/schemas';
import { getCatalogueExercise } from '@/domain/train/catalogue';
import { customExerciseCollection } from '@/domain/train/schemas';
import { createId } from '@/functions/core/documents';

const DATE = '2027-03-01';

/** Gives `account` one document of each kind of training, nutrition, coach and settings data. */
export async function createPersonalData(backend, account) {
  const { userId } = account;
  const exercises = [buildExercise('plank', [{ seconds: 60 }])];
  const customExercise = { ...getCatalogueExercise('plank'), id: createId() };
  const weightEntry = buildWeightEntry(userId, { date: DATE, kg: 70 });
  const food = buildFood();
  await Promise.all([
    createRoutine(backend, userId, { name: 'Core', exercises }),
    createLogs(backend, userId, [buildActivity()]),
    insertRecords(backend, customExerciseCollection, userId, [customExercise]),
    insertRecords(backend, goalCollection, userId, [buildGoal(userId)]),
    insertRecords(backend, weightEntryCollection, userId, [weightEntry]),
    insertRecords(backend, foodCollection, userId, [food]),
    insertRecords(backend, mealEntryCollection, userId, [buildMeal(food, DATE)]),
    insertDocument(backend, preferencesCollection, { id: userId }),
    backend.db.doc(`clockProbes/${userId}`).set({ id: userId, userId, syncedAt: new Date() }),
    askQuestion(backend, account),
  ]);
}
