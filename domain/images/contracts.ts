import { z } from 'zod';
import { defineContract } from '@/domain/core/contract';
import { idSchema } from '@/domain/core/fields';
import { imageReferenceSchema, imageUploadSchema } from './imageUrl';

export const MAX_BUSINESS_PHOTO_COUNT = 6;

export const setAvatarContract = defineContract({
  name: 'setAvatar',
  access: 'signedIn',
  input: z.object({ requestId: idSchema, image: imageUploadSchema.nullable() }),
  output: z.null(),
});

/** `photos` is the complete list in display order: references to keep, and uploads to add. */
export const setBusinessPhotosContract = defineContract({
  name: 'setBusinessPhotos',
  access: 'manager',
  input: z.object({
    requestId: idSchema,
    businessId: idSchema,
    photos: z
      .array(z.union([imageReferenceSchema, imageUploadSchema]))
      .max(MAX_BUSINESS_PHOTO_COUNT),
  }),
  output: z.null(),
});
