import type { SubjectFunctions } from '@/functions/core/subject';

export const dashboardFunctions: SubjectFunctions = { callables: [], jobs: [] };
