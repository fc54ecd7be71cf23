import * as logger from 'firebase-functions/logger';
import { Refusal } from '@/domain/core/refusal';
import type { Ports } from '@/functions/core/ports';
import type { PaymentGateway } from './gateway';

/** Sends one request, and maps a missing or failing gateway to a refusal. */
export async function callGateway<Result>(
  { gateway }: Ports,
  sendRequest: (gateway: PaymentGateway) => Promise<Result>
): Promise<Result> {
  if (!gateway) throw new Refusal('payments_unavailable');
  try {
    return await sendRequest(gateway);
  } catch (error) {
    logger.warn('Payment gateway request failed', error);
    throw new Refusal('gateway_unreachable');
  }
}
