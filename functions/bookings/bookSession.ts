import { z } from 'zod';
import { bookSessionContract } from '@/domain/bookings/contracts';
import type { Booking } from '@/domain/bookings/schemas';
import { countAvailableSeats } from '@/domain/bookings/seats';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { Refusal } from '@/domain/core/refusal';
import { defineCallable } from '@/functions/core/callable';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { createBatcher } from './createBatcher';
import { takeSeat, type MemberSeatRequest } from './takeSeat';

const MAX_BATCH_SIZE = 250;

const grpcErrorSchema = z.object({ code: z.number() });

/** Confines a failure to its own request. A database error still aborts the whole transaction. */
async function settleRequest<T>(result: Promise<T>): Promise<PromiseSettledResult<T>> {
  try {
    return { status: 'fulfilled', value: await result };
  } catch (error) {
    if (grpcErrorSchema.safeParse(error).success) throw error;
    return { status: 'rejected', reason: error };
  }
}

/** Loads in parallel what the requests that can get a seat will read. */
async function preloadRequests(work: UnitOfWork, requests: MemberSeatRequest[]): Promise<void> {
  const target = requests[0]?.target;
  if (requests.length === 1 || !target || !('sessionId' in target)) return;

  const session = await work.get(sessionCollection, target.sessionId);
  await Promise.all(
    requests
      .slice(0, countAvailableSeats(session))
      .map((request) => settleRequest(work.dryRun((nestedWork) => takeSeat(nestedWork, request))))
  );
}

/** Applies requests for one target in order of arrival, each behind its own savepoint. */
async function takeSeats(
  work: UnitOfWork,
  requests: MemberSeatRequest[]
): Promise<PromiseSettledResult<Booking>[]> {
  await preloadRequests(work, requests);
  const outcomes: PromiseSettledResult<Booking>[] = [];
  for (const request of requests) {
    const result = work.runNested((nestedWork) => takeSeat(nestedWork, request));
    outcomes.push(await settleRequest(result));
  }
  return outcomes;
}

// Separate transactions would contend for the session document, so waiting requests share one.
const submitRequest = createBatcher(MAX_BATCH_SIZE, (ports: Ports, requests: MemberSeatRequest[]) =>
  runUnitOfWork(ports, (work) => takeSeats(work, requests))
);

export const bookSession = defineCallable(bookSessionContract, async (input, context) => {
  if (input.payWith === 'card' && !context.gateway) throw new Refusal('payments_unavailable');
  const batchKey = JSON.stringify([input.businessId, input.target]);
  return submitRequest(context, batchKey, { ...input, caller: context.caller });
});
