import type { UseQueryResult } from '@tanstack/react-query';
import { isRefusal, toRefusal, type Refusal } from '@/domain/core/refusal';

/** Server data for a screen. It is loading while `data` is undefined and `error` is null. */
export interface Loadable<T> {
  data: T | undefined;
  error: Refusal | null;
  reload(): void;
}

export interface PagedLoadable<T> extends Loadable<T[]> {
  hasMore: boolean;
  loadMore(): void;
}

export function toLoadable<T>(result: UseQueryResult<T>): Loadable<T> {
  return {
    // The cache keeps its data after an error, also when the user may no longer read it.
    data: isRefusal(result.error, 'forbidden') ? undefined : result.data,
    error: result.error && !result.isFetching ? toRefusal(result.error) : null,
    reload: () => void result.refetch(),
  };
}

export function mapLoadable<T, Mapped>(
  source: Loadable<T>,
  mapData: (data: T) => Mapped
): Loadable<Mapped> {
  return { ...source, data: source.data === undefined ? undefined : mapData(source.data) };
}

/** Combines named loadables into one, whose data is available when all of theirs is. */
export function combineLoadables<T extends object>(sources: {
  [Name in keyof T]: Loadable<T[Name]>;
}): Loadable<T> {
  const entries = Object.entries<Loadable<unknown>>(sources);
  const isComplete = entries.every(([, source]) => source.data !== undefined);
  const data = Object.fromEntries(entries.map(([name, source]) => [name, source.data]));
  return {
    data: isComplete ? (data as T) : undefined,
    error: entries.find(([, source]) => source.error)?.[1].error ?? null,
    reload: () => entries.forEach(([, source]) => source.reload()),
  };
}
