import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { createAccount } from '@/dev/fixtures/auth';
import { buildFood, buildGoal, buildMeal } from '@/dev/fixtures/nutrition';
import { buildWeightEntry } from '@/domain/nutrition/weights';
import { setUpBackend } from '@/test/support/setUpBackend';
import { setUpRules } from '@/test/support/setUpRules';

const ANA = { userId: 'ana', email: 'ana@example.com' };
const BEN = { userId: 'ben', email: 'ben@example.com' };
const RECORDS = {
  goals: buildGoal(ANA.userId),
  weightEntries: buildWeightEntry(ANA.userId, { date: '2027-03-01', kg: 70 }),
  foods: buildFood(),
  mealEntries: buildMeal(buildFood(), '2027-03-01'),
};

const backend = setUpBackend();
const connectAs = setUpRules();

beforeEach(() => Promise.all([createAccount(backend, ANA), createAccount(backend, BEN)]));

function uploadRecord(account, collectionName, changes = {}) {
  const record = RECORDS[collectionName];
  return setDoc(doc(connectAs(account), collectionName, record.id), {
    ...record,
    ...changes,
    userId: account.userId,
    updatedAt: Date.now(),
    syncedAt: serverTimestamp(),
    deleted: false,
  });
}

test.each(Object.keys(RECORDS))('%s accepts a record from its owner', (collectionName) =>
  assertSucceeds(uploadRecord(ANA, collectionName))
);

test.each(['goals', 'weightEntries'])(
  "a user cannot take another's derived ID in %s",
  (collectionName) => assertFails(uploadRecord(BEN, collectionName))
);

test.each([1, 5000])('a meal of %d g is accepted', (grams) =>
  assertSucceeds(uploadRecord(ANA, 'mealEntries', { grams }))
);

test.each([
  ['mealEntries', { grams: 0.9 }],
  ['mealEntries', { grams: 5001 }],
  ['mealEntries', { slot: 'brunch' }],
  ['foods', { kcalPer100g: -1 }],
  ['goals', { kcal: 2000.5 }],
  ['weightEntries', { kg: 0 }],
])('%s refuses %j', (collectionName, changes) =>
  assertFails(uploadRecord(ANA, collectionName, changes))
);
