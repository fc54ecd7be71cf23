import type { SubjectFunctions } from '@/functions/core/subject';
import { changeStaffRole } from './changeStaffRole';
import { closeBusiness } from './closeBusiness';
import { resumeClosures } from './closures';
import { leaveBusiness, removeStaff } from './departures';
import { getStaffMonth } from './getStaffMonth';
import { answerInvitation, inviteStaff, revokeInvitation } from './invitations';
import { answerOwnershipOffer, offerOwnership } from './ownership';

export const staffFunctions: SubjectFunctions = {
  callables: [
    inviteStaff,
    revokeInvitation,
    answerInvitation,
    changeStaffRole,
    removeStaff,
    leaveBusiness,
    getStaffMonth,
    offerOwnership,
    answerOwnershipOffer,
    closeBusiness,
  ],
  jobs: [resumeClosures],
};
