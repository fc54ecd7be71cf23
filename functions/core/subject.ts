import type { Callable } from './callable';
import type { Job } from './job';

/** The deployable functions of one subject. */
export interface SubjectFunctions {
  callables: Callable[];
  jobs: Job[];
}
