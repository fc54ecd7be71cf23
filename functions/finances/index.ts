import type { SubjectFunctions } from '@/functions/core/subject';
import { exportFinances } from './exportFinances';

export const financesFunctions: SubjectFunctions = { callables: [exportFinances], jobs: [] };
