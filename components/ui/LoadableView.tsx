import type { ReactNode } from 'react';
import type { Loadable } from '@/hooks/core/loadable';
import { ErrorBanner } from './Banner';
import { LoadErrorState } from './LoadErrorState';
import { Spinner } from './Spinner';

interface LoadableViewProps<T> {
  source: Loadable<T>;
  children(data: T): ReactNode;
}

/** Renders the loading, offline and error states of `source`, or `children` with its data. */
export function LoadableView<T>({ source, children }: LoadableViewProps<T>): ReactNode {
  const { data, error, reload } = source;

  if (data !== undefined) {
    return (
      <>
        <ErrorBanner error={error} onRetry={reload} />
        {children(data)}
      </>
    );
  }
  return error ? <LoadErrorState error={error} onRetry={reload} /> : <Spinner />;
}
