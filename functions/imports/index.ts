import type { SubjectFunctions } from '@/functions/core/subject';

export const importsFunctions: SubjectFunctions = { callables: [], jobs: [] };
