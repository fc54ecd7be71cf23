import type { SubjectFunctions } from '@/functions/core/subject';
import { bookSession } from './bookSession';
import { cancelBooking } from './cancelBooking';
import { cancelSession, resumeSessionCancellations } from './cancelSessions';
import { confirmBookingPayment } from './confirmBookingPayment';
import { expireWaitlistEntries, releaseExpiredHolds } from './expiry';
import { getSessionImpact } from './getSessionImpact';
import { joinWaitlist } from './joinWaitlist';
import { leaveWaitlist } from './leaveWaitlist';

export const bookingsFunctions: SubjectFunctions = {
  callables: [
    bookSession,
    confirmBookingPayment,
    cancelBooking,
    joinWaitlist,
    leaveWaitlist,
    cancelSession,
    getSessionImpact,
  ],
  jobs: [releaseExpiredHolds, expireWaitlistEntries, resumeSessionCancellations],
};
