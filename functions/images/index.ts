import type { SubjectFunctions } from '@/functions/core/subject';

export const imagesFunctions: SubjectFunctions = { callables: [], jobs: [] };
