import { createFacility } from '@/dev/fixtures/catalogue';
import { createClient } from '@/dev/fixtures/clients';
import { insertDocument } from '@/dev/fixtures/insertDocuments';
import { auditCollection } from '@/domain/audit/schemas';
import { bookingCollection } from '@/domain/bookings/schemas';
import { HOUR_MS, MINUTE_MS } from '@/domain/core/time';
import { bookWalkInContract, cancelClientBookingContract } from '@/domain/desk/contracts';
import { paymentCollection } from '@/domain/payments/schemas';
import { createId } from '@/functions/core/documents';
import { expectRefusal, START_TIME } from '@/test/support/setUpBackend';
import { setUpDesk } from './setUpDesk';

const { backend, club } = setUpDesk();

describe('cancelling a booking at the desk', () => {
  function cancelBooking(staff, waivesLateLoss) {
    return club.call(staff, cancelClientBookingContract, {
      bookingId: club.booking.id,
      waivesLateLoss,
    });
  }

  test.each([
    { hoursBefore: 24, waivesLateLoss: false, refundCount: 1 },
    { hoursBefore: 2, waivesLateLoss: false, refundCount: 0 },
    { hoursBefore: 2, waivesLateLoss: true, refundCount: 1 },
  ])(
    '$hoursBefore h before with waiver $waivesLateLoss makes $refundCount refunds',
    async ({ hoursBefore, waivesLateLoss, refundCount }) => {
      backend.clock.setTime(club.session.startsAt - hoursBefore * HOUR_MS);

      await cancelBooking(club.owner, waivesLateLoss);

      expect(await backend.listDocuments(paymentCollection, { type: 'refund' })).toHaveLength(
        refundCount
      );
    }
  );

  test('a refund after the deadline is audited as a waiver', async () => {
    backend.clock.setTime(club.session.startsAt - 2 * HOUR_MS);

    await cancelBooking(club.owner, true);

    expect(await backend.listDocuments(auditCollection)).toMatchObject([
      { action: 'late_loss_waived', subjectId: club.booking.clientId },
    ]);
  });

  test("the member's mail states the refund", async () => {
    await cancelBooking(club.owner, false);

    expect(backend.mails[0].text).toContain('€15.00 goes back to your card');
  });

  test('an instructor cannot waive the loss', async () => {
    await expectRefusal(cancelBooking(club.instructor, true), 'forbidden');
  });

  test('an instructor cannot refund a moved class once it has started', async () => {
    await insertDocument(backend, bookingCollection, { ...club.booking, wasMoved: true });
    backend.clock.setTime(club.session.startsAt);

    expect(await cancelBooking(club.instructor, false)).toMatchObject({ isRefunded: false });
  });
});

describe('a walk-in', () => {
  function bookWalkIn(client, target = { sessionId: club.session.id }) {
    return club.call(club.owner, bookWalkInContract, {
      clientId: client.id,
      target,
      payWith: 'cash',
      qrToken: createId(),
    });
  }

  test('is only booked while check-in has not opened', async () => {
    const booking = await bookWalkIn(await createClient(backend, club.business.id));

    expect(booking).toMatchObject({ status: 'confirmed', paidWith: 'desk' });
  });

  test('is checked in to a class that has started', async () => {
    backend.clock.setTime(club.session.startsAt + 20 * MINUTE_MS);

    expect(await bookWalkIn(await createClient(backend, club.business.id))).toMatchObject({
      status: 'checked_in',
    });
  });

  test('pays once when the request is repeated', async () => {
    const client = await createClient(backend, club.business.id);

    await bookWalkIn(client);
    await bookWalkIn(client);

    expect(await backend.listDocuments(paymentCollection, { clientId: client.id })).toMatchObject([
      { method: 'cash', amountCents: 1500 },
    ]);
  });

  test('rents the current slot of a court', async () => {
    const facility = await createFacility(backend, club.business.id, { pricePerSlotCents: 2000 });
    backend.clock.advanceBy(5 * MINUTE_MS);

    const booking = await bookWalkIn(await createClient(backend, club.business.id), {
      facilityId: facility.id,
      startsAt: START_TIME,
    });

    expect(booking).toMatchObject({ status: 'checked_in', priceCents: 2000 });
  });
});
