import type { SubjectFunctions } from '@/functions/core/subject';
import { refreshStaffName } from './refreshStaffName';

export const settingsFunctions: SubjectFunctions = { callables: [refreshStaffName], jobs: [] };
