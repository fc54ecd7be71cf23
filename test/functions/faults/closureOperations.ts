import { DAY_MS } from '@/domain/core/time';
import { deleteAccountContract } from '@/domain/settings/contracts';
import { closeBusinessContract } from '@/domain/staff/contracts';
import { START_TIME } from '@/test/support/setUpBackend';

const TOMORROW = START_TIME + DAY_MS;

export const CLOSURE_OPERATIONS = [
  {
    name: 'closeBusiness',
    usesGateway: true,
    expected: { paidCents: 6500, refundedCents: 6500, mailCount: 2 },
    async prepareRequest(backend, club) {
      await club.buyPlan();
      await club.bookClass(TOMORROW, 'card');
      const input = { businessId: club.businessId, confirmedName: 'Sample Club' };
      return () => backend.call(club.owner, closeBusinessContract, input);
    },
  },
  {
    name: 'deleteAccount',
    usesGateway: true,
    expected: { paidCents: 6500, refundedCents: 1500 },
    async prepareRequest(backend, club) {
      await club.buyPlan();
      await club.bookClass(TOMORROW, 'card');
      return () => backend.call(club.account, deleteAccountContract, {});
    },
  },
];
