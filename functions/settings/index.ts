import type { SubjectFunctions } from '@/functions/core/subject';

export const settingsFunctions: SubjectFunctions = { callables: [], jobs: [] };
