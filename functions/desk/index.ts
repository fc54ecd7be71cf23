import type { SubjectFunctions } from '@/functions/core/subject';

export const deskFunctions: SubjectFunctions = { callables: [], jobs: [] };
