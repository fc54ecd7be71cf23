import type { SubjectFunctions } from '@/functions/core/subject';
import { createBusiness } from './createBusiness';
import { setClosedDates } from './setClosedDates';
import { resumeBusinessSyncs } from './syncBusinessRecords';
import { updateBusiness } from './updateBusiness';

export const businessFunctions: SubjectFunctions = {
  callables: [createBusiness, updateBusiness, setClosedDates],
  jobs: [resumeBusinessSyncs],
};
