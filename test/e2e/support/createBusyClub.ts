import { createBooking } from '@/dev/fixtures/bookings';
import { createClub } from '@/dev/fixtures/business';
import { createFacility, createSession } from '@/dev/fixtures/catalogue';
import { createMember } from '@/dev/fixtures/clients';
import { createMembership, createPlan } from '@/dev/fixtures/memberships';
import { createStaffAccount } from '@/dev/fixtures/staff';
import { addClientNoteContract } from '@/domain/clients/contracts';
import { DAY_MS, HOUR_MS, toLocalDate } from '@/domain/core/time';
import { changeClientMembershipContract, sellPlanContract } from '@/domain/memberships/contracts';
import { membershipCollection } from '@/domain/memberships/schemas';
import { inviteStaffContract } from '@/domain/staff/contracts';

/** Returns a time zone where it is noon, so that no flow crosses the club's midnight. */
function getNoonTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '-' : '+'}${Math.abs(hoursBehindUtc)}`;
}

/** Creates a club in which every business screen has data. */
export async function createBusyClub(backend) {
  const timeZone = getNoonTimeZone();
  const closedDates = [toLocalDate(Date.now() + 10 * DAY_MS, timeZone)];
  const { business, owner } = await createClub(backend, { timeZone, closedDates });
  const businessId = business.id;
  const callAsOwner = (contract, input) => backend.call(owner, contract, { businessId, ...input });

  const instructor = await createStaffAccount(backend, businessId, 'instructor');
  await callAsOwner(inviteStaffContract, { email: `${businessId}@example.com`, role: 'manager' });

  const facility = await createFacility(backend, businessId);
  const session = await createSession(backend, businessId, {
    startsAt: Date.now() + HOUR_MS / 2,
    instructorId: instructor.userId,
    instructorName: instructor.displayName,
  });

  const { account, client } = await createMember(backend, businessId);
  await createBooking(backend, account, session);
  await callAsOwner(addClientNoteContract, { clientId: client.id, text: 'Prefers mornings' });

  const plan = await createPlan(backend, businessId, { name: 'Monthly 12', creditsPerPeriod: 12 });
  await callAsOwner(sellPlanContract, { clientId: client.id, planId: plan.id, method: 'cash' });
  const [soldMembership] = await backend.listDocuments(membershipCollection, { businessId });
  await callAsOwner(changeClientMembershipContract, {
    membershipId: soldMembership.id,
    change: { kind: 'end', refundsUnusedPart: true },
  });
  const overdueMembership = await createMembership(backend, client, {
    status: 'past_due',
    periodEnd: Date.now() - DAY_MS,
  });

  return {
    owner,
    ids: {
      businessId,
      activityId: session.activityId,
      clientId: client.id,
      facilityId: facility.id,
      membershipId: overdueMembership.id,
      planId: plan.id,
      sessionId: session.id,
      userId: instructor.userId,
    },
  };
}
