import type { SubjectFunctions } from '@/functions/core/subject';

export const communityFunctions: SubjectFunctions = { callables: [], jobs: [] };
