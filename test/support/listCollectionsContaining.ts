import { normalizeText } from '@/domain/core/text';

/** Returns the collections whose IDs or fields contain any of `texts`, ignoring case and accents. */
export async function listCollectionsContaining({ db }, texts) {
  const collectionNames = [];
  for (const collection of await db.listCollections()) {
    const { docs } = await collection.get();
    const content = normalizeText(JSON.stringify(docs.map((doc) => [doc.id, doc.data()])));
    if (texts.some((text) => content.includes(normalizeText(text)))) {
      collectionNames.push(collection.id);
    }
  }
  return collectionNames;
}
