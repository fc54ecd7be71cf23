import type { SubjectFunctions } from '@/functions/core/subject';
import { setAvatar } from './setAvatar';
import { setBusinessPhotos } from './setBusinessPhotos';

export const imagesFunctions: SubjectFunctions = {
  callables: [setAvatar, setBusinessPhotos],
  jobs: [],
};
