import { difference } from 'es-toolkit/array';
import { Refusal } from '@/domain/core/refusal';
import { DAY_MS } from '@/domain/core/time';
import { getBase64, getImageId, isDataUrl, toImageReference } from '@/domain/images/imageUrl';
import { imageCollection, type ImageParent } from '@/domain/images/schemas';
import { createId } from '@/functions/core/documents';
import { consumeRateLimit, type RateLimit } from '@/functions/core/rateLimit';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

const UPLOAD_LIMIT: RateLimit = { name: 'imageUpload', maxCount: 60, windowMs: DAY_MS };

interface UploadTarget extends ImageParent {
  /** The account whose upload limit is consumed. */
  uploaderId: string;
}

/** Stores an upload and returns its reference, which the caller must save in the same `work`. */
export async function storeImage(
  work: UnitOfWork,
  { uploaderId, ...parent }: UploadTarget,
  dataUrl: string
): Promise<string> {
  await consumeRateLimit(work, UPLOAD_LIMIT, uploaderId);
  const id = createId();
  work.save(imageCollection, { ...parent, id, data: Buffer.from(getBase64(dataUrl), 'base64') });
  return toImageReference(id);
}

export function deleteImages(work: UnitOfWork, references: string[]): void {
  references.forEach((reference) => work.delete(imageCollection, getImageId(reference)));
}

/** Stores the uploads in `imageUrls` and deletes the `currentReferences` that it omits. */
export async function replaceImages(
  work: UnitOfWork,
  target: UploadTarget,
  imageUrls: string[],
  currentReferences: string[]
): Promise<string[]> {
  const references: string[] = [];
  for (const imageUrl of imageUrls) {
    if (isDataUrl(imageUrl)) references.push(await storeImage(work, target, imageUrl));
    else if (currentReferences.includes(imageUrl)) references.push(imageUrl);
    else throw new Refusal('not_found');
  }
  deleteImages(work, difference(currentReferences, references));
  return references;
}
