import { userCollection } from '@/domain/auth/schemas';
import { Refusal } from '@/domain/core/refusal';
import type { CallerContext } from '@/functions/core/context';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { isAccountDeleted } from '@/functions/settings/deletedAccounts';
import { callGateway } from './callGateway';
import type { VerifiedCharge } from './gateway';
import { claimCharge, deferCharge, rejectCharge } from './unappliedCharges';

type ItemKind = VerifiedCharge['item']['kind'];

async function verifyReceipt(
  context: CallerContext,
  receipt: string,
  itemKind: ItemKind
): Promise<VerifiedCharge> {
  const charge = await callGateway(context, (gateway) => gateway.verifyReceipt(receipt));
  if (charge?.item.kind !== itemKind) throw new Refusal('invalid_receipt');
  if (charge.userId === context.caller.userId) return charge;
  // A payer who has signed up again presents the receipt under a new user ID.
  if (await isAccountDeleted(context.db, charge.userId)) return charge;
  throw new Refusal('invalid_receipt');
}

async function requireApplicable(work: UnitOfWork, charge: VerifiedCharge): Promise<void> {
  const [payer, isClaimed] = await Promise.all([
    work.find(userCollection, charge.userId),
    claimCharge(work, charge.chargeId),
  ]);
  if (!payer || !isClaimed) throw new Refusal('invalid_receipt');
}

/**
 * Verifies the caller's `receipt` for an item of `itemKind`, and runs `applyCharge` in a
 * transaction. The money has already moved, so a refused charge is refunded, and null is returned.
 */
export async function applyReceipt<Result>(
  context: CallerContext,
  receipt: string,
  itemKind: ItemKind,
  applyCharge: (work: UnitOfWork, charge: VerifiedCharge) => Promise<Result>
): Promise<Result | null> {
  const charge = await verifyReceipt(context, receipt, itemKind);
  try {
    return await runUnitOfWork(context, async (work) => {
      await requireApplicable(work, charge);
      return applyCharge(work, charge);
    });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (error.code === 'client_link_pending') {
      await runUnitOfWork(context, (work) => deferCharge(work, charge));
      throw error;
    }
    const isRejected = await runUnitOfWork(context, (work) => rejectCharge(work, charge));
    if (!isRejected) throw error;
    return null;
  }
}
