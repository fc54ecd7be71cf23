import { z } from 'zod';
import { idSchema } from '@/domain/core/fields';

// An image URL is a JPEG data URL until it is uploaded, and a reference `images/<id>` afterwards.

export const MAX_IMAGE_BYTES = 256 * 1024;

const DATA_URL_PREFIX = 'data:image/jpeg;base64,';
const REFERENCE_PREFIX = 'images/';
/** The bytes FF D8 FF, with which every JPEG file starts. */
const JPEG_SIGNATURE_BASE64 = '/9j/';
const MAX_DATA_URL_LENGTH = DATA_URL_PREFIX.length + 4 * Math.ceil(MAX_IMAGE_BYTES / 3);
const MAX_REFERENCE_LENGTH = 220;

export function toDataUrl(jpegBase64: string): string {
  return DATA_URL_PREFIX + jpegBase64;
}

export function isDataUrl(imageUrl: string): boolean {
  return imageUrl.startsWith(DATA_URL_PREFIX);
}

export function getBase64(dataUrl: string): string {
  return dataUrl.slice(DATA_URL_PREFIX.length);
}

export function toImageReference(imageId: string): string {
  return REFERENCE_PREFIX + imageId;
}

export function getImageId(reference: string): string {
  return reference.slice(REFERENCE_PREFIX.length);
}

export function isWithinSizeLimit(base64: string): boolean {
  const byteCount = Math.floor((base64.replaceAll('=', '').length * 3) / 4);
  return byteCount <= MAX_IMAGE_BYTES;
}

const jpegBase64Schema = z.base64().startsWith(JPEG_SIGNATURE_BASE64);

export const imageUploadSchema = z
  .string()
  .max(MAX_DATA_URL_LENGTH, { abort: true })
  .refine((url) => isDataUrl(url) && isWithinSizeLimit(getBase64(url)), { abort: true })
  .refine((url) => jpegBase64Schema.safeParse(getBase64(url)).success);

export const imageReferenceSchema = z
  .string()
  .max(MAX_REFERENCE_LENGTH)
  .startsWith(REFERENCE_PREFIX)
  .refine((reference) => idSchema.safeParse(getImageId(reference)).success);
