import type { SubjectFunctions } from '@/functions/core/subject';
import { retryQueuedMail } from './outbox';

export const mailFunctions: SubjectFunctions = { callables: [], jobs: [retryQueuedMail] };
