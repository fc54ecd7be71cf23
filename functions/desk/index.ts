import type { SubjectFunctions } from '@/functions/core/subject';
import { bookWalkIn } from './bookWalkIn';
import { cancelClientBooking } from './cancelClientBooking';
import { checkIn } from './checkIn';
import { markRemainingNoShows, setAttendance } from './setAttendance';

export const deskFunctions: SubjectFunctions = {
  callables: [checkIn, setAttendance, markRemainingNoShows, cancelClientBooking, bookWalkIn],
  jobs: [],
};
