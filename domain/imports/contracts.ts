import { z } from 'zod';
import { clientDetailsSchema, clientNoteSchema } from '@/domain/clients/schemas';
import { defineContract } from '@/domain/core/contract';
import { idSchema, localDateSchema } from '@/domain/core/fields';

/** One batch is one transaction. */
export const CLIENT_BATCH_SIZE = 50;

export const importedClientSchema = clientDetailsSchema.extend({
  /** The plan as the file names it. It is empty if the row has credits or an expiry but no name. */
  planName: z.string().trim().max(100).nullable(),
  creditsLeft: z.int().min(0).max(1000).nullable(),
  /** The last day on which the membership is valid. */
  expiryDate: localDateSchema.nullable(),
  note: clientNoteSchema.shape.text.nullable(),
});
export type ImportedClient = z.infer<typeof importedClientSchema>;

const clientRowSchema = importedClientSchema.extend({ planId: idSchema.nullable() });
export type ClientRow = z.infer<typeof clientRowSchema>;

const importCountsSchema = z.object({
  addedCount: z.int(),
  knownCount: z.int(),
  membershipCount: z.int(),
});
export type ClientImportCounts = z.infer<typeof importCountsSchema>;

export const importClientsContract = defineContract({
  name: 'importClients',
  access: 'manager',
  input: z.object({
    businessId: idSchema,
    rows: z.array(clientRowSchema).min(1).max(CLIENT_BATCH_SIZE),
  }),
  output: importCountsSchema,
});
