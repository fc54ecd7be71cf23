import type { SubjectFunctions } from '@/functions/core/subject';

export const coachFunctions: SubjectFunctions = { callables: [], jobs: [] };
