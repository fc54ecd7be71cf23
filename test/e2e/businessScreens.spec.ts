import { difference } from 'es-toolkit/array';
import { openApp } from './support/app';
import { createBusyClub } from './support/createBusyClub';
import { getText } from './support/locators';
import { listRoutes } from './support/routes';
import { auditScreen, NARROW_VIEWPORT, openLink } from './support/screenAudit';
import { expect, test } from './support/test';

/** Maps the link of each screen to a text that shows once its data has loaded. */
const EXPECTED_TEXT_BY_LINK = {
  business: '1 refund is owed at the desk',
  'business/timetable': 'Morning Yoga',
  'business/check-in': 'Sam Sample',
  'business/clients': 'Sam Sample',
  'business/menu': 'Front desk',
  'business/bookings': 'Sam Sample',
  'business/rosters/:sessionId': 'Sam Sample',
  'business/walk-in': 'Sam Sample',
  'business/timetable/session?sessionId=:sessionId': 'Cancel this session',
  'business/catalogue': 'Court 1',
  'business/catalogue/activity?activityId=:activityId': 'Archive',
  'business/catalogue/facility?facilityId=:facilityId': 'Slot length',
  'business/plans': 'Monthly 12',
  'business/plans/edit?planId=:planId': 'What it covers',
  'business/sell/:clientId': 'Monthly 12',
  'business/renewals': 'Sam Sample',
  'memberships/:membershipId': 'Opening balance',
  'business/clients/:clientId': 'Prefers mornings',
  'business/clients/:clientId/merge': /to merge into Sam Sample/,
  'business/client-editor?clientId=:clientId': 'Full name',
  'business/import': 'Choose a file',
  'business/staff': 'Invited',
  'business/staff/:userId': 'Sessions taught',
  'business/staff/:userId/remove': 'Morning Yoga',
  'business/invite': 'Send invitation',
  'business/ownership': 'New owner',
  'business/finances': 'Owed at the desk',
  'business/refunds': /^Hand over/,
  'business/log': /^Recorded a payment/,
  'business/profile': 'Opening hours',
  'business/closed-dates': 'Reopen',
  'payouts/:businessId': 'Payouts are connected',
  'new-business': 'Tell us about your club',
};

test.use({ viewport: NARROW_VIEWPORT });

test('every business route has a row', () => {
  const coveredPaths = Object.keys(EXPECTED_TEXT_BY_LINK).map((link) => link.split('?')[0]);
  const routePaths = listRoutes()
    .filter(({ isStaffOnly }) => isStaffOnly)
    .map(({ path }) => path);

  expect(routePaths).toContain('business/timetable');
  expect(difference(routePaths, coveredPaths)).toEqual([]);
});

test('every business screen is accessible and fits a narrow phone', async ({ page, backend }) => {
  test.slow();
  const { owner, ids } = await createBusyClub(backend);
  await openApp(page, owner, '/business', ids.businessId);

  for (const [link, expectedText] of Object.entries(EXPECTED_TEXT_BY_LINK)) {
    await test.step(link, async () => {
      await openLink(page, `/${link.replace(/:(\w+)/g, (_, name) => ids[name])}`);
      await expect.soft(getText(page, expectedText).first()).toBeVisible();
      await auditScreen(page, link);
    });
  }
});
