import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, timestampSchema } from '@/domain/core/fields';
import { DAY_MS } from '@/domain/core/time';
import { processDocuments } from '@/functions/core/batches';
import { deriveId, getCollection } from '@/functions/core/documents';
import type { Job } from '@/functions/core/job';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { callGateway } from './callGateway';
import type { VerifiedCharge } from './gateway';
import { findChargePayment } from './recordPayment';

const MAX_DEFERRAL_MS = 7 * DAY_MS;

type Charge = Pick<VerifiedCharge, 'chargeId' | 'amountCents'>;

/** A verified charge that no payment records. The ID is the charge's, and it names no payer. */
const unappliedChargeCollection = defineCollection(
  'unappliedCharges',
  z.object({
    id: idSchema,
    amountCents: z.int(),
    /** A `deferred` charge can still be applied. A `rejected` one is kept so that it never is. */
    status: z.enum(['deferred', 'rejected']),
    /** Null once the gateway has confirmed the refund. */
    refundAt: timestampSchema.nullable(),
  })
);

/** Cancels the scheduled refund of a deferred charge. Returns false for a rejected charge. */
export async function claimCharge(work: UnitOfWork, chargeId: string): Promise<boolean> {
  const charge = await work.find(unappliedChargeCollection, chargeId);
  if (charge?.status === 'rejected') return false;
  if (charge) work.delete(unappliedChargeCollection, chargeId);
  return true;
}

/** Schedules a refund, in case the receipt is never presented again. */
export async function deferCharge(
  work: UnitOfWork,
  { chargeId, amountCents }: Charge
): Promise<void> {
  if (await findChargePayment(work, chargeId)) return;
  if (await work.find(unappliedChargeCollection, chargeId)) return;
  work.save(unappliedChargeCollection, {
    id: chargeId,
    amountCents,
    status: 'deferred',
    refundAt: work.now + MAX_DEFERRAL_MS,
  });
}

async function sendRefund(ports: Ports, { chargeId, amountCents }: Charge): Promise<void> {
  const idempotencyKey = deriveId('unappliedCharge', chargeId);
  await callGateway(ports, (gateway) =>
    gateway.refundCharge({ idempotencyKey, chargeId, amountCents })
  );
  await getCollection(ports.db, unappliedChargeCollection).doc(chargeId).update({ refundAt: null });
}

/** Refunds `charge` once. Returns false, and refunds nothing, when a payment records it. */
export async function rejectCharge(work: UnitOfWork, charge: Charge): Promise<boolean> {
  if (await findChargePayment(work, charge.chargeId)) return false;
  const storedCharge = await work.find(unappliedChargeCollection, charge.chargeId);
  if (storedCharge?.refundAt === null) return true;

  work.save(unappliedChargeCollection, {
    id: charge.chargeId,
    amountCents: charge.amountCents,
    status: 'rejected',
    refundAt: work.now,
  });
  work.runAfterCommit((ports) => sendRefund(ports, charge));
  return true;
}

export const refundUnappliedCharges: Job = {
  name: 'refundUnappliedCharges',
  intervalMinutes: 15,
  run(ports) {
    const charges = getCollection(ports.db, unappliedChargeCollection);
    const dueCharges = charges.where('refundAt', '<=', ports.clock.now());
    return processDocuments(dueCharges, ({ id, amountCents }) =>
      runUnitOfWork(ports, (work) => rejectCharge(work, { chargeId: id, amountCents }))
    );
  },
};
