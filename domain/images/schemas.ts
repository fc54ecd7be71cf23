import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema } from '@/domain/core/fields';

/** Immutable. It is written and deleted in the same transaction as the reference to it. */
const imageSchema = z.object({
  id: idSchema,
  /** With `parentId`, names the document whose read permission the image shares. */
  parentType: z.enum(['user', 'post', 'story', 'business']),
  parentId: idSchema,
  /** A JPEG file. */
  data: z.custom<Uint8Array>(ArrayBuffer.isView),
});
export type ImageParent = Pick<z.infer<typeof imageSchema>, 'parentType' | 'parentId'>;
export const imageCollection = defineCollection('images', imageSchema);
