import { sortBy } from 'es-toolkit/array';
import { createBooking } from '@/dev/fixtures/bookings';
import { createClub } from '@/dev/fixtures/business';
import { createSession } from '@/dev/fixtures/catalogue';
import { createMember } from '@/dev/fixtures/clients';
import { createPlan } from '@/dev/fixtures/memberships';
import { createReceipt } from '@/dev/fixtures/payments';
import { bookingCollection } from '@/domain/bookings/schemas';
import {
  changeClientMembershipContract,
  changeMyMembershipContract,
  redeemReceiptContract,
  sellPlanContract,
} from '@/domain/memberships/contracts';
import { ledgerCollection, membershipCollection } from '@/domain/memberships/schemas';
import { noticeCollection } from '@/domain/notices/schemas';
import { paymentCollection } from '@/domain/payments/schemas';
import { renewMemberships } from '@/functions/memberships/renewMemberships';
import { toClubTimestamp } from './buildMembership';

/** Creates a club, a member and a plan (8 credits for €50 a month), with operations on them. */
export async function createMembershipScenario(backend, planOverrides = {}) {
  const { business, owner } = await createClub(backend);
  const businessId = business.id;
  const { account, client } = await createMember(backend, businessId);
  const plan = await createPlan(backend, businessId, planOverrides);

  function createPlanReceipt({ id, priceCents } = plan) {
    return createReceipt(account, { kind: 'plan', id }, priceCents);
  }

  function redeemReceipt(receipt) {
    return backend.call(account, redeemReceiptContract, { receipt });
  }

  return {
    businessId,
    owner,
    account,
    client,
    plan,
    createPlanReceipt,
    redeemReceipt,

    async buyPlan(chosenPlan = plan) {
      return (await redeemReceipt(createPlanReceipt(chosenPlan))).membershipId;
    },
    async sellPlan(overrides = {}) {
      const sale = { businessId, clientId: client.id, planId: plan.id, method: 'cash' };
      return (await backend.call(owner, sellPlanContract, { ...sale, ...overrides })).membershipId;
    },
    changeAsMember: (membershipId, change) =>
      backend.call(account, changeMyMembershipContract, { membershipId, change }),
    changeAtDesk: (membershipId, change, overrides = {}) =>
      backend.call(owner, changeClientMembershipContract, {
        businessId,
        membershipId,
        change,
        ...overrides,
      }),
    async bookClass(startsAt, payWith = 'credit') {
      const session = await createSession(backend, businessId, { startsAt, priceCents: 1500 });
      return createBooking(backend, account, session, payWith);
    },
    runRenewalJob(localDate) {
      backend.clock.setTime(toClubTimestamp(localDate, '00:05'));
      return renewMemberships.run(backend);
    },

    getMembership: (id) => backend.findDocument(membershipCollection, id),
    getBookingStatus: async ({ id }) => (await backend.findDocument(bookingCollection, id)).status,
    listPayments: async (filters = {}) =>
      sortBy(await backend.listDocuments(paymentCollection, { businessId, ...filters }), [
        'createdAt',
      ]),
    listLedger: async (membershipId) =>
      sortBy(await backend.listDocuments(ledgerCollection, { membershipId }), ['sequenceNumber']),
    listNotices: (type) =>
      backend.listDocuments(noticeCollection, { userId: account.userId, type }),
  };
}
