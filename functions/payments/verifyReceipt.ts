import { Refusal } from '@/domain/core/refusal';
import type { CallerContext } from '@/functions/core/context';
import { callGateway } from './callGateway';
import type { VerifiedCharge } from './gateway';

interface ExpectedItem {
  kind: VerifiedCharge['item']['kind'];
  /** When absent, any item of `kind` is accepted. */
  id?: string;
}

/**
 * Refuses with `invalid_receipt` unless the gateway issued `receipt` to the caller for
 * `expectedItem`. Call it before the transaction.
 */
export async function verifyReceipt(
  context: CallerContext,
  receipt: string,
  expectedItem: ExpectedItem
): Promise<VerifiedCharge> {
  const charge = await callGateway(context, (gateway) => gateway.verifyReceipt(receipt));
  if (charge?.userId !== context.caller.userId) throw new Refusal('invalid_receipt');

  const { kind, id = charge.item.id } = expectedItem;
  if (charge.item.kind !== kind || charge.item.id !== id) throw new Refusal('invalid_receipt');
  return charge;
}
