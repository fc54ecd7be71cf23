import type { Auth, UserRecord } from 'firebase-admin/auth';
import { verifySignInCodeContract } from '@/domain/auth/contracts';
import { MAX_CODE_ATTEMPTS } from '@/domain/auth/signInCode';
import type { ParsedInput } from '@/domain/core/contract';
import { Refusal } from '@/domain/core/refusal';
import { defineCallable } from '@/functions/core/callable';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { getSignInCodeId, hashCode, signInCodeCollection } from './signInCodes';

/** Returns the refusal instead of throwing it, so that a failed attempt is committed. */
async function redeemCode(
  work: UnitOfWork,
  { email, code, requestId }: ParsedInput<typeof verifySignInCodeContract>
): Promise<Refusal | null> {
  const id = getSignInCodeId(email);
  const storedCode = await work.find(signInCodeCollection, id);
  if (!storedCode || storedCode.expiresAt <= work.now) return new Refusal('code_expired');
  if (storedCode.redeemedRequestId !== null && storedCode.redeemedRequestId !== requestId) {
    return new Refusal('code_expired');
  }
  if (storedCode.failedAttemptCount >= MAX_CODE_ATTEMPTS) {
    return new Refusal('code_attempts_exhausted');
  }

  if ((await hashCode(code, storedCode.salt)) === storedCode.codeHash) {
    work.update(signInCodeCollection, id, { redeemedRequestId: requestId });
    return null;
  }
  const failedAttemptCount = storedCode.failedAttemptCount + 1;
  work.update(signInCodeCollection, id, { failedAttemptCount });
  const hasAttemptsLeft = failedAttemptCount < MAX_CODE_ATTEMPTS;
  return new Refusal(hasAttemptsLeft ? 'code_incorrect' : 'code_attempts_exhausted');
}

/**
 * Anyone can register an address without verifying it. Such an account is replaced, not adopted:
 * its tokens, password and providers stay bound to a user ID that the real owner never uses.
 */
async function getOrCreateVerifiedUser(auth: Auth, email: string): Promise<UserRecord> {
  const { users } = await auth.getUsers([{ email }]);
  const [existingUser] = users;
  if (existingUser?.emailVerified) return existingUser;
  if (existingUser) await auth.deleteUser(existingUser.uid);
  return auth.createUser({ email, emailVerified: true });
}

export const verifySignInCode = defineCallable(verifySignInCodeContract, async (input, context) => {
  const refusal = await runUnitOfWork(context, (work) => redeemCode(work, input));
  if (refusal) throw refusal;

  const user = await getOrCreateVerifiedUser(context.auth, input.email);
  if (user.disabled) throw new Refusal('account_disabled');
  return { customToken: await context.auth.createCustomToken(user.uid) };
});
