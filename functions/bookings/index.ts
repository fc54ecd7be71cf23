import type { SubjectFunctions } from '@/functions/core/subject';

export const bookingsFunctions: SubjectFunctions = { callables: [], jobs: [] };
