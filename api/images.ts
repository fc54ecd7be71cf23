import { Bytes } from 'firebase/firestore';
import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';
import { getImageId, toDataUrl } from '@/domain/images/imageUrl';
import { imageCollection } from '@/domain/images/schemas';
import { fetchDocument } from './core/reads';

/** The client SDK returns binary fields as `Bytes`, where the server SDK returns a buffer. */
const clientImageCollection = defineCollection(
  imageCollection.name,
  z.object({ id: idSchema, data: z.custom<Bytes>((data) => data instanceof Bytes) })
);

export async function fetchImageDataUrl(reference: string): Promise<string> {
  const image = await fetchDocument(clientImageCollection, getImageId(reference));
  if (!image) throw new Refusal('not_found');
  return toDataUrl(image.data.toBase64());
}
