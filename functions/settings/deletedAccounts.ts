import { createHash } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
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

export async function isAccountDeleted(db: Firestore, userId: string): Promise<boolean> {
  return (await findDocument(db, tombstoneCollection, getTombstoneId(userId))) !== null;
}

export const listDeletedAccounts = defineCallable(
  listDeletedAccountsContract,
  async ({ userIds }, { db }) => {
    const isDeleted = await Promise.all(userIds.map((userId) => isAccountDeleted(db, userId)));
    return { userIds: userIds.filter((_, index) => isDeleted[index]) };
  }
);
