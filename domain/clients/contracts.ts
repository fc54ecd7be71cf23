import { z } from 'zod';
import { defineContract } from '@/domain/core/contract';
import { idSchema } from '@/domain/core/fields';
import { clientDetailsSchema, clientSchema } from './schemas';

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
  input: z.object({ clientId: idSchema, isAccepted: z.boolean() }),
  output: z.null(),
});
