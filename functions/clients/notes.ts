import { addClientNoteContract, deleteClientNoteContract } from '@/domain/clients/contracts';
import { clientNoteCollection } from '@/domain/clients/schemas';
import { defineCallable } from '@/functions/core/callable';
import { createId, requireInBusiness } from '@/functions/core/documents';
import { runOnce } from '@/functions/core/idempotency';
import { runUnitOfWork } from '@/functions/core/transaction';
import { getClient } from './queries';

export const addClientNote = defineCallable(addClientNoteContract, (input, context) =>
  runOnce(context, input.requestId, async (work) => {
    const client = await getClient(work, input.businessId, input.clientId);
    work.save(clientNoteCollection, {
      id: createId(),
      businessId: client.businessId,
      clientId: client.id,
      authorId: context.staff.userId,
      authorName: context.staff.displayName,
      text: input.text,
      createdAt: work.now,
    });
    return null;
  })
);

export const deleteClientNote = defineCallable(deleteClientNoteContract, (input, context) =>
  runUnitOfWork(context, async (work) => {
    const note = await work.find(clientNoteCollection, input.noteId);
    if (note) work.delete(clientNoteCollection, requireInBusiness(note, input.businessId).id);
    return null;
  })
);
