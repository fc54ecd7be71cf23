import { useQuery } from '@tanstack/react-query';
import { buildHiddenPostsQuery, buildOpenReportsQuery, fetchIsModerator } from '@/api/community';
import type { Post, Report } from '@/domain/community/schemas';
import type { Loadable, PagedLoadable } from '@/hooks/core/loadable';
import { useLivePagedQuery, useLiveQuery } from '@/hooks/core/useLiveData';

/** Selects screens only; the rules and functions check the claim themselves. */
export function useIsModerator(): boolean {
  return useQuery({ queryKey: ['isModerator'], queryFn: fetchIsModerator }).data ?? false;
}

export function useHiddenPosts(): PagedLoadable<Post> {
  return useLivePagedQuery(buildHiddenPostsQuery());
}

export function useOpenReports(postId: string): Loadable<Report[]> {
  return useLiveQuery(buildOpenReportsQuery(postId));
}
