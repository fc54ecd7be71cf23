import type { SubjectFunctions } from '@/functions/core/subject';

export const clientsFunctions: SubjectFunctions = { callables: [], jobs: [] };
