import type { SubjectFunctions } from '@/functions/core/subject';

export const authFunctions: SubjectFunctions = { callables: [], jobs: [] };
