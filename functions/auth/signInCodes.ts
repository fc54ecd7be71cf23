import { randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { z } from 'zod';
import { CODE_LENGTH } from '@/domain/auth/signInCode';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, timestampSchema } from '@/domain/core/fields';
import { deleteDocuments } from '@/functions/core/batches';
import { deriveId, getCollection } from '@/functions/core/documents';
import type { Job } from '@/functions/core/job';

const HASH_BYTE_LENGTH = 32;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** The newest code of an address. It holds neither the code nor the address. */
export const signInCodeCollection = defineCollection(
  'signInCodes',
  z.object({
    id: idSchema,
    salt: z.string(),
    codeHash: z.string(),
    failedAttemptCount: z.int(),
    /** The request that used the code. Only that request may be repeated, after a lost reply. */
    redeemedRequestId: idSchema.nullable(),
    expiresAt: timestampSchema,
  })
);

export function getSignInCodeId(email: string): string {
  return deriveId('signInCode', email);
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Uses a slow hash, because a fast one lets a reader of the database try every code at once. */
export async function hashCode(code: string, salt: string): Promise<string> {
  const key = await deriveKey(code, salt, HASH_BYTE_LENGTH);
  return key.toString('hex');
}

export const purgeExpiredSignInCodes: Job = {
  name: 'purgeExpiredSignInCodes',
  intervalMinutes: 60,
  run: ({ db, clock }) =>
    deleteDocuments(getCollection(db, signInCodeCollection).where('expiresAt', '<=', clock.now())),
};
