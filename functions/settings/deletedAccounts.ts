import { createHash } from 'node:crypto';
import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema } from '@/domain/core/fields';
import { listDeletedAccountsContract } from '@/domain/settings/contracts';
import { defineCallable } from '@/functions/core/callable';
import { findDocument } from '@/functions/core/documents';

export const tombstoneCollection = defineCollection('deletedAccounts', z.object({ id: idSchema }));

/** The security rules compute the same hash in `isDeletedAccount`. */
export function getTombstoneId(userId: string): string {
  return createHash('sha256').update(userId).digest('hex');
}

export const listDeletedAccounts = defineCallable(
  listDeletedAccountsContract,
  async ({ userIds }, { db }) => {
    const tombstones = await Promise.all(
      userIds.map((userId) => findDocument(db, tombstoneCollection, getTombstoneId(userId)))
    );
    return { userIds: userIds.filter((_, index) => tombstones[index] !== null) };
  }
);
