import type { StoredDocument } from '@/domain/core/collection';
import { watchQuery, type Observer, type Unsubscribe } from './listeners';
import type { QuerySpec } from './query';

/** Watches several queries as one: emits their joined results once all have answered. */
export function watchQueries<T extends StoredDocument>(
  specs: QuerySpec<T>[],
  observer: Observer<T[]>
): Unsubscribe {
  const results = new Map<QuerySpec<T>, T[]>();
  let hasFailed = false;
  if (specs.length === 0) observer.onData([]);

  const unsubscribes = specs.map((spec) =>
    watchQuery(spec, {
      onData(documents) {
        results.set(spec, documents);
        if (!hasFailed && results.size === specs.length) {
          observer.onData([...results.values()].flat());
        }
      },
      onError(error) {
        // A failed listener has ended, so later results would include its stale documents.
        hasFailed = true;
        observer.onError(error);
      },
    })
  );
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
