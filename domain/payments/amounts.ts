import type { PaymentMethod } from './schemas';

export function getChargedCents(priceCents: number, method: PaymentMethod): number {
  return method === 'complimentary' ? 0 : priceCents;
}
