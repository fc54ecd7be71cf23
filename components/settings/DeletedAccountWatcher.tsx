import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { userCollection } from '@/domain/auth/schemas';
import { useIdentity } from '@/hooks/auth/useAccount';
import { useOptionalLiveDocument } from '@/hooks/core/useLiveData';
import { useLeaveDeletedAccount } from './useLeaveDeletedAccount';

/** Mounted once the account has a profile. Only deleting the account, on any device, removes that. */
export function DeletedAccountWatcher(): ReactNode {
  const { userId } = useIdentity();
  const isDeleted = useOptionalLiveDocument(userCollection, userId).data === null;
  const leaveDeletedAccount = useEffectEvent(useLeaveDeletedAccount());

  useEffect(() => {
    if (isDeleted) void leaveDeletedAccount();
  }, [isDeleted]);

  return null;
}
