import type { SubjectFunctions } from '@/functions/core/subject';

export const financesFunctions: SubjectFunctions = { callables: [], jobs: [] };
