import { z } from 'zod';
import {
  commentCollection,
  groupCollection,
  groupMemberCollection,
  likeCollection,
  postCollection,
  reportCollection,
  type Post,
} from '@/domain/community/schemas';
import { defineCollection } from '@/domain/core/collection';
import { idSchema } from '@/domain/core/fields';
import { deleteDocuments, processDocuments, updateDocuments } from '@/functions/core/batches';
import { getCollection } from '@/functions/core/documents';
import type { Job } from '@/functions/core/job';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { deleteImages } from '@/functions/images/imageStorage';

/** A deleted parent whose children, which may not fit in one transaction, are still to delete. */
const cascadeSchema = z.object({ id: idSchema, parentType: z.enum(['post', 'group']) });
type Cascade = z.infer<typeof cascadeSchema>;
export const cascadeCollection = defineCollection('pendingCascades', cascadeSchema);

async function deletePostChildren({ db }: Ports, postId: string): Promise<void> {
  await deleteDocuments(getCollection(db, commentCollection).where('postId', '==', postId));
  await deleteDocuments(getCollection(db, likeCollection).where('postId', '==', postId));
  const reports = getCollection(db, reportCollection).where('targetId', '==', postId);
  await updateDocuments(reports, { status: 'resolved' });
}

async function deleteGroupChildren(ports: Ports, groupId: string): Promise<void> {
  const members = getCollection(ports.db, groupMemberCollection).where('groupId', '==', groupId);
  await deleteDocuments(members);
  await deletePostsWhere(ports, 'groupId', groupId);
}

async function runCascade(ports: Ports, { id, parentType }: Cascade): Promise<void> {
  const deleteChildren = parentType === 'post' ? deletePostChildren : deleteGroupChildren;
  await deleteChildren(ports, id);
  await getCollection(ports.db, cascadeCollection).doc(id).delete();
}

function queueCascade(work: UnitOfWork, cascade: Cascade): void {
  work.save(cascadeCollection, cascade);
  work.runAfterCommit((ports) => runCascade(ports, cascade));
}

export function deletePostWithChildren(work: UnitOfWork, post: Post): void {
  work.delete(postCollection, post.id);
  deleteImages(work, post.imageUrls);
  queueCascade(work, { id: post.id, parentType: 'post' });
}

export function deleteGroupWithChildren(work: UnitOfWork, groupId: string): void {
  work.delete(groupCollection, groupId);
  queueCascade(work, { id: groupId, parentType: 'group' });
}

export function deletePostsWhere(
  ports: Ports,
  field: 'authorId' | 'groupId',
  id: string
): Promise<void> {
  return processDocuments(getCollection(ports.db, postCollection).where(field, '==', id), (post) =>
    runUnitOfWork(ports, async (work) => deletePostWithChildren(work, post))
  );
}

export const retryPendingCascades: Job = {
  name: 'retryPendingCascades',
  intervalMinutes: 60,
  run: (ports) =>
    processDocuments(getCollection(ports.db, cascadeCollection), (cascade) =>
      runCascade(ports, cascade)
    ),
};
