import type { Query } from 'firebase-admin/firestore';
import {
  commentCollection,
  followCollection,
  groupMemberCollection,
  likeCollection,
  reportCollection,
  storyCollection,
} from '@/domain/community/schemas';
import type { Collection, StoredDocument } from '@/domain/core/collection';
import { deleteDocuments, processDocuments } from '@/functions/core/batches';
import { getCollection } from '@/functions/core/documents';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import { deletePostsWhere } from './cascade';
import { removeGroupMember } from './groupMembers';
import { removeComment, removeLike } from './reactions';
import { removeStory } from './stories';

/**
 * Deletes the community data of `userId`. Each step queries what is left, so an interrupted run is
 * resumed by calling it again.
 */
export async function deleteCommunityData(ports: Ports, userId: string): Promise<void> {
  function queryByUser<T extends StoredDocument>(
    collection: Collection<T>,
    field: keyof T & string
  ): Query<T> {
    return getCollection(ports.db, collection).where(field, '==', userId);
  }

  await deletePostsWhere(ports, 'authorId', userId);
  await processDocuments(queryByUser(commentCollection, 'authorId'), (comment) =>
    runUnitOfWork(ports, (work) => removeComment(work, comment.id))
  );
  await processDocuments(queryByUser(likeCollection, 'userId'), (like) =>
    runUnitOfWork(ports, (work) => removeLike(work, like.id))
  );
  await processDocuments(queryByUser(storyCollection, 'authorId'), (story) =>
    runUnitOfWork(ports, async (work) => removeStory(work, story))
  );
  await processDocuments(queryByUser(groupMemberCollection, 'userId'), (member) =>
    runUnitOfWork(ports, (work) => removeGroupMember(work, member.groupId, userId))
  );
  await deleteDocuments(queryByUser(followCollection, 'followerId'));
  await deleteDocuments(queryByUser(followCollection, 'followeeId'));
  await deleteDocuments(queryByUser(reportCollection, 'reporterId'));
}
