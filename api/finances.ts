import type { DateRange } from '@/domain/core/time';
import { revenueTotalCollection, type RevenueTotal } from '@/domain/finances/schemas';
import { paymentCollection, type Payment } from '@/domain/payments/schemas';
import type { QuerySpec } from './core/query';

export function buildTotalsQuery(
  businessId: string,
  unit: RevenueTotal['unit'],
  { from, to }: DateRange
): QuerySpec<RevenueTotal> {
  return {
    collection: revenueTotalCollection,
    where: [
      ['businessId', '==', businessId],
      ['unit', '==', unit],
      ['startDate', '>=', from],
      ['startDate', '<=', to],
    ],
  };
}

export function buildPaymentsQuery(
  businessId: string,
  { from, to }: DateRange
): QuerySpec<Payment> {
  return {
    collection: paymentCollection,
    where: [
      ['businessId', '==', businessId],
      ['date', '>=', from],
      ['date', '<=', to],
    ],
    orderBy: [
      ['date', 'desc'],
      ['createdAt', 'desc'],
    ],
  };
}

export function buildOwedRefundsQuery(businessId: string): QuerySpec<Payment> {
  return {
    collection: paymentCollection,
    where: [
      ['businessId', '==', businessId],
      ['settlement', '==', 'owed'],
    ],
    orderBy: [['createdAt', 'desc']],
  };
}
