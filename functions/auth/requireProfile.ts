import { userCollection, type User } from '@/domain/auth/schemas';
import { Refusal } from '@/domain/core/refusal';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

/**
 * Call it before storing data for a caller: an ID token stays valid for up to an hour after its
 * account is deleted.
 */
export async function requireProfile(work: UnitOfWork, userId: string): Promise<User> {
  const profile = await work.find(userCollection, userId);
  if (!profile) throw new Refusal('unauthenticated');
  return profile;
}
