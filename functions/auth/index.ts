import type { SubjectFunctions } from '@/functions/core/subject';
import { requestSignInCode } from './requestSignInCode';
import { purgeExpiredSignInCodes } from './signInCodes';
import { verifySignInCode } from './verifySignInCode';

export const authFunctions: SubjectFunctions = {
  callables: [requestSignInCode, verifySignInCode],
  jobs: [purgeExpiredSignInCodes],
};
