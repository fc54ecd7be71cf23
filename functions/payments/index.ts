import type { SubjectFunctions } from '@/functions/core/subject';

export const paymentsFunctions: SubjectFunctions = { callables: [], jobs: [] };
