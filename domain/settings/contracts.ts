import { z } from 'zod';
import { defineContract } from '@/domain/core/contract';
import { idSchema } from '@/domain/core/fields';

export const MAX_CHECKED_ACCOUNT_COUNT = 20;

/** Copies the caller's display name to their staff records and to the sessions that they teach. */
export const refreshStaffNameContract = defineContract({
  name: 'refreshStaffName',
  access: 'signedIn',
  input: z.object({}),
  output: z.null(),
});

export const deleteAccountContract = defineContract({
  name: 'deleteAccount',
  access: 'signedIn',
  input: z.object({}),
  output: z.null(),
});

const userIdListSchema = z.object({ userIds: z.array(idSchema).max(MAX_CHECKED_ACCOUNT_COUNT) });

/** Returns those of `userIds` that are deleted. It is public, since such an account has no token. */
export const listDeletedAccountsContract = defineContract({
  name: 'listDeletedAccounts',
  access: 'public',
  input: userIdListSchema,
  output: userIdListSchema,
});
