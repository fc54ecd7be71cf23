import { purgeExpiredRecords } from './purgeExpiredRecords';
import type { SubjectFunctions } from './subject';

export const coreFunctions: SubjectFunctions = { callables: [], jobs: [purgeExpiredRecords] };
