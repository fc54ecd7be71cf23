import { businessCollection, type Business } from '@/domain/business/schemas';
import type { Collection, StoredDocument } from '@/domain/core/collection';
import { combineLoadables, type Loadable } from '@/hooks/core/loadable';
import { useLiveDocument } from '@/hooks/core/useLiveData';

/** Watches a session or facility together with its business. */
export function useWithBusiness<Item extends StoredDocument & { businessId: string }>(
  collection: Collection<Item>,
  id: string
): Loadable<{ item: Item; business: Business }> {
  const item = useLiveDocument(collection, id);
  const business = useLiveDocument(businessCollection, item.data?.businessId ?? null);
  return combineLoadables({ item, business });
}
