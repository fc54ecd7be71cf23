import { screen } from '@testing-library/react-native';
import { business } from '../fixtures/club';
import { enterBusinessWorkspace, launchApp } from '../support/launchApp';

const documents = {
  businesses: [{ ...business, payoutsEnabled: false }],
  bookings: [],
  memberships: [],
};

// Like the production entry, `launchApp` supplies no billing and no card payments.
describe('without a payment vendor', () => {
  test.each([
    ['/payouts/club', /has no payment provider/],
    ['/settings', "Payouts can't be connected"],
    ['/clubs/club', 'At the desk'],
    ['/book/sessions/session', 'Not accepting online payments'],
    ['/subscribe/plan', /^You pay each renewal at the front desk/],
  ])('%s shows %s', async (path, expectedText) => {
    await launchApp(path, { documents });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('the first steps omit payouts', async () => {
    await launchApp('/business', {
      documents: { ...documents, clients: [] },
      prepareDevice: enterBusinessWorkspace,
    });

    expect(await screen.findByText('3 of 4 done')).toBeVisible();
  });
});
