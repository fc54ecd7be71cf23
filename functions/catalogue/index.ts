import type { SubjectFunctions } from '@/functions/core/subject';
import { cancelSeries, cancelSessionBatch } from './cancellations';
import { extendSeries } from './extendSeries';
import { publishClass } from './publishClass';
import { saveActivity, saveFacility } from './saveItems';
import { updateSession } from './updateSession';

export const catalogueFunctions: SubjectFunctions = {
  callables: [
    saveActivity,
    saveFacility,
    publishClass,
    updateSession,
    cancelSeries,
    cancelSessionBatch,
  ],
  jobs: [extendSeries],
};
