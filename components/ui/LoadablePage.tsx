import type { ReactNode } from 'react';
import type { Loadable } from '@/hooks/core/loadable';
import { LoadableView } from './LoadableView';
import { Page } from './Page';

interface LoadablePageProps<T> {
  title: string;
  source: Loadable<T>;
  /** Renders its own `Page`. */
  children(data: T): ReactNode;
}

/** Shows the loading and error states of a screen whose whole page depends on `source`. */
export function LoadablePage<T>({ title, source, children }: LoadablePageProps<T>): ReactNode {
  if (source.data !== undefined) return children(source.data);
  return (
    <Page title={title}>
      <LoadableView source={source}>{children}</LoadableView>
    </Page>
  );
}
