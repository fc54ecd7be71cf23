import type { SubjectFunctions } from '@/functions/core/subject';
import { importClients } from './importClients';

export const importsFunctions: SubjectFunctions = { callables: [importClients], jobs: [] };
