import { bookSessionContract } from '@/domain/bookings/contracts';
import { countAvailableSeats } from '@/domain/bookings/seats';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { Refusal } from '@/domain/core/refusal';
import { defineCallable } from '@/functions/core/callable';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { createGroupCommit } from './createGroupCommit';
import { takeSeat, type MemberSeatRequest } from './takeSeat';

async function getRemainingCapacity(
  work: UnitOfWork,
  { target }: MemberSeatRequest
): Promise<number> {
  if ('facilityId' in target) return 1;
  return countAvailableSeats(await work.get(sessionCollection, target.sessionId));
}

const submitRequest = createGroupCommit({ applyRequest: takeSeat, getRemainingCapacity });

export const bookSession = defineCallable(bookSessionContract, async (input, context) => {
  if (input.payWith === 'card' && !context.gateway) throw new Refusal('payments_unavailable');
  const groupKey = JSON.stringify([input.businessId, input.target]);
  return submitRequest(context, groupKey, { ...input, caller: context.caller });
});
