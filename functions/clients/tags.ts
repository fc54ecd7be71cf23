import { uniqBy } from 'es-toolkit/array';
import { clientCollection, clientTagCollection } from '@/domain/clients/schemas';
import { normalizeText } from '@/domain/core/text';
import { deriveId } from '@/functions/core/documents';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

function getTagId(businessId: string, name: string): string {
  return deriveId('clientTag', businessId, normalizeText(name));
}

/** Adds new tags to the business's list. Returns each tag in the spelling that is already in use. */
export function registerTags(
  work: UnitOfWork,
  businessId: string,
  names: string[]
): Promise<string[]> {
  return Promise.all(
    uniqBy(names, normalizeText).map(async (name) => {
      const id = getTagId(businessId, name);
      const existingTag = await work.find(clientTagCollection, id);
      return (existingTag ?? work.save(clientTagCollection, { id, businessId, name })).name;
    })
  );
}

/** Call it after removing `names` from one client: it unlists those that no other client has. */
export async function deleteUnusedTags(
  work: UnitOfWork,
  businessId: string,
  names: string[]
): Promise<void> {
  for (const name of names) {
    // The query matches committed data, so one of the two results is the edited client.
    const clients = await work.query(clientCollection, (query) =>
      query.where('businessId', '==', businessId).where('tags', 'array-contains', name).limit(2)
    );
    const isInUse = clients.some((client) => client.tags.includes(name));
    if (!isInUse) work.delete(clientTagCollection, getTagId(businessId, name));
  }
}
