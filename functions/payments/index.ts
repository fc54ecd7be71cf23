import type { SubjectFunctions } from '@/functions/core/subject';
import { retryCardRefunds } from './refundPayment';

export const paymentsFunctions: SubjectFunctions = { callables: [], jobs: [retryCardRefunds] };
