import { z } from 'zod';
import { defineContract } from '@/domain/core/contract';
import { emailSchema, idSchema } from '@/domain/core/fields';
import { LOCALES } from '@/domain/core/locale';
import { CODE_LENGTH } from './signInCode';

export const requestSignInCodeContract = defineContract({
  name: 'requestSignInCode',
  access: 'public',
  input: z.object({ email: emailSchema, locale: z.enum(LOCALES) }),
  output: z.null(),
});

export const verifySignInCodeContract = defineContract({
  name: 'verifySignInCode',
  access: 'public',
  input: z.object({
    requestId: idSchema,
    email: emailSchema,
    code: z.string().trim().length(CODE_LENGTH).regex(/^\d+$/),
  }),
  output: z.object({ customToken: z.string() }),
});
