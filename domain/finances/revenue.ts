import { sumBy } from 'es-toolkit/math';
import type { RevenueTotal } from './schemas';

/** The payment methods that move money. */
export const REVENUE_METHODS = ['card', 'cash', 'terminal', 'transfer'] as const;
type RevenueMethod = (typeof REVENUE_METHODS)[number];

interface Revenue {
  grossCents: number;
  refundCents: number;
  netCents: number;
}

export function sumRevenue(
  totals: RevenueTotal[],
  methods: readonly RevenueMethod[] = REVENUE_METHODS
): Revenue {
  function sumCounter(suffix: 'GrossCents' | 'RefundCents'): number {
    return sumBy(totals, (total) => sumBy(methods, (method) => total[`${method}${suffix}`]));
  }

  const grossCents = sumCounter('GrossCents');
  const refundCents = sumCounter('RefundCents');
  return { grossCents, refundCents, netCents: grossCents - refundCents };
}
