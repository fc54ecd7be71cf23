import { createAccount, createAccounts } from '@/dev/fixtures/auth';
import { createBooking } from '@/dev/fixtures/bookings';
import { createClub } from '@/dev/fixtures/business';
import { createFacility, createSession } from '@/dev/fixtures/catalogue';
import { createMember } from '@/dev/fixtures/clients';
import { askQuestion } from '@/dev/fixtures/coach';
import {
  createFollows,
  createGroup,
  createPost,
  createStory,
  reportPost,
} from '@/dev/fixtures/community';
import { buildImageUpload } from '@/dev/fixtures/images';
import { createMembership, createPlan } from '@/dev/fixtures/memberships';
import { buildFood, buildMeal } from '@/dev/fixtures/nutrition';
import { insertRecords } from '@/dev/fixtures/sync';
import { buildWorkout, createLogs, createRoutine, FIXTURE_TIME_ZONE } from '@/dev/fixtures/train';
import { joinGroupContract } from '@/domain/community/contracts';
import { DAY_MS, toLocalDate } from '@/domain/core/time';
import {
  foodCollection,
  mealEntryCollection,
  weightEntryCollection,
} from '@/domain/nutrition/schemas';
import { buildWeightEntry } from '@/domain/nutrition/weights';
import { buildStraightSets } from '@/test/support/workouts';

/** Far from the clubs of the other flows, so that Explore lists only this one. */
export const CLUB_POSITION = { latitude: 28.1235, longitude: -15.4363 };

async function createTrainingData(backend, { userId }) {
  const buildSquats = (weightKg) => [buildStraightSets('squat-barbell', 2, { weightKg, reps: 5 })];
  const exercises = buildSquats(102.5);
  const routine = await createRoutine(backend, userId, { name: 'Leg day', exercises });
  const [log] = await createLogs(backend, userId, [
    buildWorkout(exercises, { name: 'Leg day' }),
    buildWorkout(buildSquats(100), { startedAt: Date.now() - 7 * DAY_MS }),
  ]);
  return { routine, log };
}

async function createNutritionData(backend, { userId }) {
  const date = toLocalDate(Date.now(), FIXTURE_TIME_ZONE);
  const food = buildFood({ name: 'Paella' });
  await insertRecords(backend, foodCollection, userId, [food]);
  await insertRecords(backend, mealEntryCollection, userId, [buildMeal(food, date)]);
  await insertRecords(backend, weightEntryCollection, userId, [
    buildWeightEntry(userId, { date, kg: 70 }),
  ]);
  return { food };
}

async function createClubData(backend, account) {
  const { latitude: lat, longitude: lng } = CLUB_POSITION;
  const { business } = await createClub(backend, { name: 'Canteras Club', lat, lng }, account);
  const { client } = await createMember(backend, business.id, account);
  return {
    business,
    membership: await createMembership(backend, client),
    plan: await createPlan(backend, business.id, { name: 'Monthly 12' }),
    facility: await createFacility(backend, business.id),
    session: await createSession(backend, business.id, { priceCents: 1500 }),
    booking: await createBooking(backend, account, await createSession(backend, business.id)),
  };
}

async function createCommunityData(backend, account) {
  const friend = await createAccount(backend, { displayName: 'Fran Friend' });
  await createFollows(backend, account, [friend.userId]);
  const groupId = await createGroup(backend, account, {
    name: 'Dawn Patrol',
    visibility: 'private',
  });
  await backend.call(friend, joinGroupContract, { groupId });
  const reportedPost = await createPost(backend, friend, { text: 'Miracle pills' });
  await reportPost(backend, reportedPost.id, await createAccounts(backend, 3));
  return {
    groupId,
    post: await createPost(backend, friend, { text: 'Hill repeats', images: [buildImageUpload()] }),
    story: await createStory(backend, friend, { caption: 'Sunrise run' }),
  };
}

/** Creates a moderator and club owner who has data on every screen of the member workspace. */
export async function createActiveMember(backend) {
  const account = await createAccount(backend, { claims: { moderator: true } });
  await askQuestion(backend, account, { text: 'Suggest a full-body routine' });
  return {
    account,
    ...(await createTrainingData(backend, account)),
    ...(await createNutritionData(backend, account)),
    ...(await createClubData(backend, account)),
    ...(await createCommunityData(backend, account)),
  };
}
