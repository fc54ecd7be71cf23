import { leaveWaitlistContract } from '@/domain/bookings/contracts';
import { defineCallable } from '@/functions/core/callable';
import { runUnitOfWork } from '@/functions/core/transaction';
import { findWaitlistEntry } from './queries';
import { removeFromWaitlist } from './waitlist';

export const leaveWaitlist = defineCallable(leaveWaitlistContract, ({ sessionId }, context) =>
  runUnitOfWork(context, async (work) => {
    const entry = await findWaitlistEntry(work, sessionId, context.caller.userId);
    if (entry) await removeFromWaitlist(work, entry);
    return null;
  })
);
