import type { SubjectFunctions } from '@/functions/core/subject';

export const membershipsFunctions: SubjectFunctions = { callables: [], jobs: [] };
