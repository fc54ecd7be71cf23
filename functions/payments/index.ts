import type { SubjectFunctions } from '@/functions/core/subject';
import { connectPayouts } from './connectPayouts';
import { retryCardRefunds } from './refundPayment';
import { settleDeskRefund } from './settleDeskRefund';
import { refundUnappliedCharges } from './unappliedCharges';

export const paymentsFunctions: SubjectFunctions = {
  callables: [connectPayouts, settleDeskRefund],
  jobs: [retryCardRefunds, refundUnappliedCharges],
};
