import { createAccount } from '@/dev/fixtures/auth';
import { createBooking } from '@/dev/fixtures/bookings';
import { createClub } from '@/dev/fixtures/business';
import { createSession } from '@/dev/fixtures/catalogue';
import { createStaffAccount } from '@/dev/fixtures/staff';
import { setUpBackend } from '@/test/support/setUpBackend';

/** Gives each test a club whose instructor teaches a €15 class tomorrow, with one card booking. */
export function setUpDesk() {
  const backend = setUpBackend();
  const club = {
    call: (account, contract, input) =>
      backend.call(account, contract, { businessId: club.business.id, ...input }),
  };

  beforeEach(async () => {
    Object.assign(club, await createClub(backend));
    club.instructor = await createStaffAccount(backend, club.business.id, 'instructor');
    club.session = await createSession(backend, club.business.id, {
      priceCents: 1500,
      instructorId: club.instructor.userId,
    });
    club.member = await createAccount(backend);
    club.booking = await createBooking(backend, club.member, club.session);
  });
  return { backend, club };
}
