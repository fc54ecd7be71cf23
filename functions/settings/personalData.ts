import { auditCollection } from '@/domain/audit/schemas';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { clientNoteCollection } from '@/domain/clients/schemas';
import { coachMessageCollection } from '@/domain/coach/schemas';
import { noticeCollection } from '@/domain/notices/schemas';
import { preferencesCollection } from '@/domain/settings/schemas';
import { invitationCollection } from '@/domain/staff/schemas';
import { CLOCK_PROBE_COLLECTION, SYNCED_COLLECTIONS } from '@/domain/sync/collections';
import { getSignInCodeId, signInCodeCollection } from '@/functions/auth/signInCodes';
import { removeEmailFromUnlinkedClients } from '@/functions/clients/anonymizeClients';
import { coachQuotaCollection } from '@/functions/coach/quota';
import { deleteDocuments, updateDocuments } from '@/functions/core/batches';
import { getCollection } from '@/functions/core/documents';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import { outboxCollection } from '@/functions/mail/outbox';

/** Collections whose documents belong to the user in their `userId` field alone. */
const OWNED_COLLECTIONS = [
  ...SYNCED_COLLECTIONS,
  CLOCK_PROBE_COLLECTION,
  coachMessageCollection,
  coachQuotaCollection,
  noticeCollection,
];

/** Where a business's history names a member of staff. */
const STAFF_REFERENCES = [
  {
    collection: sessionCollection,
    idField: 'instructorId',
    nameField: 'instructorName',
    name: null,
  },
  { collection: auditCollection, idField: 'actorId', nameField: 'actorName', name: '' },
  { collection: auditCollection, idField: 'subjectId', nameField: 'subjectName', name: '' },
  { collection: clientNoteCollection, idField: 'authorId', nameField: 'authorName', name: '' },
];

export async function deleteOwnedDocuments({ db }: Ports, userId: string): Promise<void> {
  for (const { name } of OWNED_COLLECTIONS) {
    await deleteDocuments(db.collection(name).where('userId', '==', userId));
  }
  await deleteDocuments(
    getCollection(db, outboxCollection).where('content.senderId', '==', userId)
  );
  await getCollection(db, preferencesCollection).doc(userId).delete();
}

export async function anonymizeStaffHistory({ db }: Ports, userId: string): Promise<void> {
  for (const { collection, idField, nameField, name } of STAFF_REFERENCES) {
    const documents = db.collection(collection.name).where(idField, '==', userId);
    await updateDocuments(documents, { [idField]: null, [nameField]: name });
  }
}

export async function eraseEmailAddress(ports: Ports, email: string): Promise<void> {
  const { db } = ports;
  const invitations = getCollection(db, invitationCollection).where('status', '==', 'invited');
  await deleteDocuments(invitations.where('email', '==', email));
  await runUnitOfWork(ports, (work) => removeEmailFromUnlinkedClients(work, email));
  await deleteDocuments(getCollection(db, outboxCollection).where('content.to', '==', email));
  await getCollection(db, signInCodeCollection).doc(getSignInCodeId(email)).delete();
}
