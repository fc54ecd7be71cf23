import type { SubjectFunctions } from '@/functions/core/subject';
import { askCoach } from './askCoach';

export const coachFunctions: SubjectFunctions = { callables: [askCoach], jobs: [] };
