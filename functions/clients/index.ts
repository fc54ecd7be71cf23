import type { SubjectFunctions } from '@/functions/core/subject';
import { answerLinkOffer } from './answerLinkOffer';
import { exportClients } from './exportClients';
import { inviteClient } from './inviteClient';
import { mergeClients, resumeClientMerges } from './mergeClients';
import { addClientNote, deleteClientNote } from './notes';
import { saveClient, setClientArchived } from './saveClient';
import { resumeClientSyncs } from './syncRecords';
import { unlinkClient } from './unlinkClient';

export const clientsFunctions: SubjectFunctions = {
  callables: [
    saveClient,
    setClientArchived,
    inviteClient,
    answerLinkOffer,
    unlinkClient,
    mergeClients,
    addClientNote,
    deleteClientNote,
    exportClients,
  ],
  jobs: [resumeClientSyncs, resumeClientMerges],
};
