import { useState } from 'react';
import { buildOwnLikeQuery } from '@/api/community';
import { setLikeContract } from '@/domain/community/contracts';
import type { Post } from '@/domain/community/schemas';
import { useIdentity } from '@/hooks/auth/useAccount';
import { useCallable, type Outcome } from '@/hooks/core/useAction';
import { useLiveQuery } from '@/hooks/core/useLiveData';

interface LikeState {
  isLiked: boolean;
  likeCount: number;
  isPending: boolean;
  toggleLike(): Promise<Outcome<null>>;
}

/** Shows a toggle optimistically, until the listener confirms it or the call fails. */
export function useLike(post: Post): LikeState {
  const ownLikes = useLiveQuery(buildOwnLikeQuery(post.id, useIdentity().userId));
  const setLike = useCallable(setLikeContract);
  const [optimisticValue, setOptimisticValue] = useState<boolean | null>(null);
  const storedValue = Boolean(ownLikes.data?.length);
  if (optimisticValue === storedValue && !setLike.isPending) setOptimisticValue(null);
  const isLiked = optimisticValue ?? storedValue;

  async function toggleLike(): Promise<Outcome<null>> {
    setOptimisticValue(!isLiked);
    const outcome = await setLike.run({ postId: post.id, isLiked: !isLiked });
    if (!outcome.ok) setOptimisticValue(null);
    return outcome;
  }

  return {
    isLiked,
    likeCount: Math.max(0, post.likeCount - Number(storedValue)) + Number(isLiked),
    isPending: setLike.isPending,
    toggleLike,
  };
}
