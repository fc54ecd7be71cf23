import type { SubjectFunctions } from '@/functions/core/subject';

export const businessFunctions: SubjectFunctions = { callables: [], jobs: [] };
