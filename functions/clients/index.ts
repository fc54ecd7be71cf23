import type { SubjectFunctions } from '@/functions/core/subject';
import { answerLinkOffer } from './answerLinkOffer';
import { saveClient, setClientArchived } from './saveClient';
import { resumeClientSyncs } from './syncRecords';

export const clientsFunctions: SubjectFunctions = {
  callables: [saveClient, setClientArchived, answerLinkOffer],
  jobs: [resumeClientSyncs],
};
