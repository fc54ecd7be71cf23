import type { SubjectFunctions } from '@/functions/core/subject';

export const staffFunctions: SubjectFunctions = { callables: [], jobs: [] };
