import { leaveWaitlistContract } from '@/domain/bookings/contracts';
import { Refusal } from '@/domain/core/refusal';
import { defineCallable } from '@/functions/core/callable';
import { runOnce } from '@/functions/core/idempotency';
import { findWaitlistEntry } from './queries';
import { removeFromWaitlist } from './waitlist';

export const leaveWaitlist = defineCallable(leaveWaitlistContract, (input, context) =>
  runOnce(context, input.requestId, async (work) => {
    const entry = await findWaitlistEntry(work, input.sessionId, context.caller.userId);
    if (!entry) throw new Refusal('not_on_waitlist');
    await removeFromWaitlist(work, entry);
    return null;
  })
);
