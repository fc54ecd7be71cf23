import { z } from 'zod';
import { defineContract } from '@/domain/core/contract';
import { idSchema } from '@/domain/core/fields';
import { LOCALES } from '@/domain/core/locale';
import { clientDetailsSchema, clientNoteSchema, clientSchema } from './schemas';
import { clientFilterSchema } from './segments';

const clientScopeSchema = z.object({ businessId: idSchema, clientId: idSchema });

export const saveClientContract = defineContract({
  name: 'saveClient',
  access: 'manager',
  input: z.object({
    businessId: idSchema,
    requestId: idSchema,
    /** Null creates a client. */
    clientId: idSchema.nullable(),
    details: clientDetailsSchema,
  }),
  output: clientSchema,
});

export const setClientArchivedContract = defineContract({
  name: 'setClientArchived',
  access: 'manager',
  input: clientScopeSchema.extend({ archived: z.boolean() }),
  output: clientSchema,
});

export const answerLinkOfferContract = defineContract({
  name: 'answerLinkOffer',
  access: 'signedIn',
  input: z.object({ requestId: idSchema, clientId: idSchema, isAccepted: z.boolean() }),
  output: z.null(),
});

export const inviteClientContract = defineContract({
  name: 'inviteClient',
  access: 'manager',
  input: clientScopeSchema.extend({ requestId: idSchema }),
  output: z.null(),
});

export const unlinkClientContract = defineContract({
  name: 'unlinkClient',
  access: 'manager',
  input: clientScopeSchema.extend({ requestId: idSchema }),
  output: z.null(),
});

export const mergeClientsContract = defineContract({
  name: 'mergeClients',
  access: 'manager',
  input: clientScopeSchema
    .extend({ requestId: idSchema, duplicateId: idSchema })
    .refine((input) => input.duplicateId !== input.clientId, { path: ['duplicateId'] }),
  output: z.null(),
});

export const addClientNoteContract = defineContract({
  name: 'addClientNote',
  access: 'manager',
  input: clientScopeSchema.extend({ requestId: idSchema, text: clientNoteSchema.shape.text }),
  output: z.null(),
});

export const deleteClientNoteContract = defineContract({
  name: 'deleteClientNote',
  access: 'manager',
  input: z.object({ businessId: idSchema, noteId: idSchema }),
  output: z.null(),
});

export const exportClientsContract = defineContract({
  name: 'exportClients',
  access: 'manager',
  input: z.object({ businessId: idSchema, filter: clientFilterSchema, locale: z.enum(LOCALES) }),
  output: z.object({ fileName: z.string(), csv: z.string() }),
});
