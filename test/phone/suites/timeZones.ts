import { screen } from '@testing-library/react-native';
import { clientDocuments } from '../fixtures/clients';
import { business } from '../fixtures/club';
import { launchApp, selectClubCity } from '../support/launchApp';

const timeZone = 'Europe/Unlisted';
const documents = {
  businesses: [{ ...business, timeZone }],
  memberships: clientDocuments.memberships.map((membership) => ({ ...membership, timeZone })),
  bookings: clientDocuments.bookings.map((booking) => ({ ...booking, timeZone })),
};

describe("a club in a time zone that the phone's database lacks", () => {
  test.each([
    ['/explore', 'Riverside Club'],
    ['/clubs/club', 'Centre Court'],
    ['/memberships', 'Monthly 8'],
    ['/bookings', /Mar, \d\d:\d\d–\d\d:\d\d/],
  ])('is shown at %s', async (path, expectedText) => {
    await launchApp(path, { documents, prepareDevice: selectClubCity });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});
