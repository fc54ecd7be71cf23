import type { SubjectFunctions } from '@/functions/core/subject';

export const catalogueFunctions: SubjectFunctions = { callables: [], jobs: [] };
