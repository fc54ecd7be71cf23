import type { SubjectFunctions } from '@/functions/core/subject';
import { changeClientMembership } from './changeClientMembership';
import { changeMyMembership, retryRenewal } from './memberCallables';
import { savePlan, setPlanArchived } from './plans';
import { redeemReceipt } from './redeemReceipt';
import { renewMemberships } from './renewMemberships';
import { sellPlan } from './sellPlan';

export const membershipsFunctions: SubjectFunctions = {
  callables: [
    savePlan,
    setPlanArchived,
    redeemReceipt,
    changeMyMembership,
    retryRenewal,
    sellPlan,
    changeClientMembership,
  ],
  jobs: [renewMemberships],
};
