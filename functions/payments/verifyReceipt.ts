import { Refusal } from '@/domain/core/refusal';
import type { CallerContext } from '@/functions/core/context';
import { callGateway } from './callGateway';
import type { VerifiedCharge } from './gateway';

/**
 * Refuses with `invalid_receipt` unless the gateway issued `receipt` to the caller for an item
 * of `itemKind`. Call it before the transaction.
 */
export async function verifyReceipt(
  context: CallerContext,
  receipt: string,
  itemKind: VerifiedCharge['item']['kind']
): Promise<VerifiedCharge> {
  const charge = await callGateway(context, (gateway) => gateway.verifyReceipt(receipt));
  if (charge?.userId !== context.caller.userId || charge.item.kind !== itemKind) {
    throw new Refusal('invalid_receipt');
  }
  return charge;
}
