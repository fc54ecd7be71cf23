import type { SubjectFunctions } from '@/functions/core/subject';
import { connectPayouts } from './connectPayouts';
import { retryCardRefunds } from './refundPayment';
import { settleDeskRefund } from './settleDeskRefund';

export const paymentsFunctions: SubjectFunctions = {
  callables: [connectPayouts, settleDeskRefund],
  jobs: [retryCardRefunds],
};
