import { useEffect } from 'react';
import { callFunction } from '@/api/core/callable';
import { Refusal } from '@/domain/core/refusal';
import {
  listDeletedAccountsContract,
  MAX_CHECKED_ACCOUNT_COUNT,
} from '@/domain/settings/contracts';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useIdentityStore } from '@/store/account';
import { deleteAccountStorage, listStoredUserIds } from '@/store/accountStorage';
import { reportError } from '@/utility/crashReports';

async function purgeDeletedAccounts(signedInUserId: string | undefined): Promise<void> {
  const signedOutUserIds = (await listStoredUserIds()).filter((id) => id !== signedInUserId);
  if (signedOutUserIds.length === 0) return;

  const { userIds } = await callFunction(listDeletedAccountsContract, {
    userIds: signedOutUserIds.slice(0, MAX_CHECKED_ACCOUNT_COUNT),
  });
  await Promise.all(userIds.map(deleteAccountStorage));
}

/** Removes the data of accounts that were deleted while this app was closed or signed out. */
export function useDeletedAccountCleanup(): void {
  const identity = useIdentityStore((state) => state.identity);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (identity === undefined || !isOnline) return;
    purgeDeletedAccounts(identity?.userId).catch((error: unknown) => {
      if (!(error instanceof Refusal)) reportError(error, 'purge deleted accounts');
    });
  }, [identity, isOnline]);
}
