import { createEmailAddress } from '@/dev/fixtures/auth';
import { FIXTURE_TIME_ZONE } from '@/dev/fixtures/train';
import { DAY_MS, toLocalDate, toTimestamp } from '@/domain/core/time';
import { getImageId } from '@/domain/images/imageUrl';
import { openApp } from './support/app';
import { CLUB_POSITION, createActiveMember } from './support/createActiveMember';
import { getButton, getField, getText } from './support/locators';
import { listRoutes } from './support/routes';
import { auditScreen, NARROW_VIEWPORT, openLink } from './support/screenAudit';
import { fetchLatestCode } from './support/signIn';
import { expect, test } from './support/test';

test.use({ viewport: NARROW_VIEWPORT, geolocation: CLUB_POSITION, permissions: ['geolocation'] });

/**
 * Each row has a link, a text or label that appears once the data has loaded, and the button to
 * press for a screen that a link alone does not open.
 */
function buildScreenRows(member) {
  const { routine, log, food, post, story, groupId } = member;
  const { business, session, facility, booking, membership, plan } = member;
  const date = toLocalDate(Date.now() + 2 * DAY_MS, FIXTURE_TIME_ZONE);
  const noon = toTimestamp(date, '12:00', FIXTURE_TIME_ZONE);

  return {
    Home: ['/', 'Morning Yoga'],
    Train: ['/train', 'Leg day'],
    RoutineEditor: [`/routines/edit?routineId=${routine.id}`, 'Squat (Barbell)'],
    Exercises: ['/exercises', 'Recent'],
    History: ['/history', 'Leg day'],
    LogDetail: [`/history/${log.id}`, 'Squat (Barbell)'],
    WorkoutSummary: [`/workouts/${log.id}/summary`, 'New records'],
    WorkoutLogEditor: [`/workouts/${log.id}/edit`, 'Squat (Barbell)'],
    ActivityEditor: ['/activity', 'Log activity'],
    Progress: ['/progress', 'Squat (Barbell)'],
    ExerciseDetail: ['/progress/squat-barbell', 'Personal records'],
    ImportHistory: ['/import', 'Export history'],
    PendingChanges: ['/pending-changes', 'Everything is synced'],
    Nutrition: ['/nutrition', 'Lunch'],
    AddMeal: [`/nutrition/${date}/lunch`, 'Paella'],
    NewFood: [`/nutrition/${date}/lunch/new-food`, 'Your portion'],
    FoodEditor: [`/foods/${food.id}`, 'Delete'],
    Goals: ['/goals', '70 kg'],
    GoalEditor: ['/goals/edit', 'Weight and training'],
    Coach: ['/coach', 'Save as routine'],
    Community: ['/community', 'Hill repeats'],
    PostComposer: ['/community/new-post', 'Everyone'],
    Post: [`/community/posts/${post.id}`, 'Hill repeats'],
    PostPhoto: [`/community/photos/${getImageId(post.imageUrls[0])}`, 'Close'],
    People: ['/community/people', 'Fran Friend'],
    StoryCreator: ['/community/new-story', 'Share story'],
    StoryViewer: [`/community/stories/${story.id}`, 'Sunrise run'],
    Groups: ['/community/groups', 'Dawn Patrol'],
    GroupCreator: ['/community/new-group', 'Create group'],
    Group: [`/community/groups/${groupId}`, 'Dawn Patrol'],
    JoinRequests: [`/community/groups/${groupId}/requests`, 'Fran Friend'],
    Moderation: ['/community/moderation', 'Restore'],
    Explore: ['/explore', 'Canteras Club'],
    BusinessPage: [`/clubs/${business.id}`, 'Monthly 12'],
    BookSession: [`/book/sessions/${session.id}`, 'Book with 1 credit'],
    BookFacility: [`/book/facilities/${facility.id}`, 'Court 1'],
    BookSlot: [`/book/facilities/${facility.id}/${date}/${noon}`, 'Book'],
    BookingConfirmation: [`/bookings/${booking.id}/confirmation`, "You're booked"],
    MyBookings: ['/bookings', 'Morning Yoga'],
    BookingDetail: [`/bookings/${booking.id}`, 'Cancel booking'],
    MyMemberships: ['/memberships', 'Monthly 8'],
    MembershipDetail: [`/memberships/${membership.id}`, 'Opening balance'],
    Subscribe: [`/subscribe/${plan.id}`, 'Pay €50.00'],
    Inbox: ['/inbox', 'Someone asked to join Dawn Patrol'],
    Settings: ['/settings', 'Payouts connected'],
    ProfileEditor: ['/settings/profile', 'Display name'],
    NotificationSettings: ['/settings/notifications', 'Rest timer'],
    DeleteAccount: ['/settings/delete-account', 'Delete account'],
    Payouts: [`/payouts/${business.id}`, 'Payouts are connected'],
    BusinessWizard: ['/new-business', 'Continue'],
    Workout: ['/train', 'Last time', 'Start'],
    ExercisePicker: ['/routines/edit', 'Recent', 'Add exercises'],
  };
}

test('every member screen is accessible and fits a narrow phone', async ({ page, backend }) => {
  test.slow();
  const member = await createActiveMember(backend);
  const rows = buildScreenRows(member);
  const memberRoutes = listRoutes().filter(({ isStaffOnly }) => !isStaffOnly);
  expect(Object.keys(rows).sort()).toEqual(memberRoutes.map(({ name }) => name).sort());
  await openApp(page, member.account);

  for (const [routeName, [path, expectedText, buttonName]] of Object.entries(rows)) {
    await test.step(routeName, async () => {
      await openLink(page, path);
      if (buttonName) await getButton(page, buttonName).click();

      const content = getText(page, expectedText).or(getField(page, expectedText));
      await expect.soft(content.first()).toBeVisible();
      await auditScreen(page, routeName);
    });
  }
});

test('every sign-up screen is accessible and fits a narrow phone', async ({ page }) => {
  const email = createEmailAddress();
  await page.goto('/');
  await getButton(page, 'Get started').waitFor();
  await auditScreen(page, 'Welcome');

  await getButton(page, 'Get started').click();
  await getField(page, 'Email').fill(email);
  await auditScreen(page, 'Email');

  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').waitFor();
  await auditScreen(page, 'Code');

  await getField(page, '6-digit code').fill(await fetchLatestCode(email));
  await getField(page, 'Display name').waitFor();
  await auditScreen(page, 'ProfileSetup');
});
