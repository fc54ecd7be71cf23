import { z } from 'zod';
import { idSchema, timestampSchema } from '@/domain/core/fields';

/** The fields shared by every record that is saved on the device first and synchronized later. */
export const syncedRecordSchema = z.object({
  id: idSchema,
  userId: idSchema,
  updatedAt: timestampSchema,
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

/** A record as its editor supplies it. The record store adds the owner and the edit time. */
export type RecordDraft<T extends SyncedRecord> = Omit<T, 'userId' | 'updatedAt'>;
