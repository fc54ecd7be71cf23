import { callFunction } from '@/api/core/callable';
import { buildOwedRefundsQuery, buildPaymentsQuery, buildTotalsQuery } from '@/api/finances';
import { getCalendarRange, type DateRange } from '@/domain/core/time';
import { exportFinancesContract } from '@/domain/finances/contracts';
import type { RevenueTotal } from '@/domain/finances/schemas';
import type { Payment } from '@/domain/payments/schemas';
import { useClub } from '@/hooks/business/useClub';
import type { Loadable, PagedLoadable } from '@/hooks/core/loadable';
import { useAction, type Action } from '@/hooks/core/useAction';
import { useDocumentCount } from '@/hooks/core/useFetchedData';
import { useLivePagedQuery, useLiveQuery } from '@/hooks/core/useLiveData';
import { useLocale } from '@/hooks/core/useLocale';
import { shareCsv } from '@/utility/shareCsv';

function coversWholeMonths({ from, to }: DateRange): boolean {
  return getCalendarRange(from, 'month').from === from && getCalendarRange(to, 'month').to === to;
}

export function useRevenueTotals(range: DateRange): Loadable<RevenueTotal[]> {
  const unit = coversWholeMonths(range) ? 'month' : 'day';
  return useLiveQuery(buildTotalsQuery(useClub().business.id, unit, range));
}

export function usePayments(range: DateRange): PagedLoadable<Payment> {
  return useLivePagedQuery(buildPaymentsQuery(useClub().business.id, range));
}

export function useOwedRefunds(): PagedLoadable<Payment> {
  return useLivePagedQuery(buildOwedRefundsQuery(useClub().business.id));
}

export function useOwedRefundCount(): number | undefined {
  return useDocumentCount(buildOwedRefundsQuery(useClub().business.id)).data;
}

export function useFinancesExport(): Action<DateRange, void> {
  const locale = useLocale();
  const businessId = useClub().business.id;
  return useAction(async (range: DateRange) => {
    const { csv } = await callFunction(exportFinancesContract, { businessId, range, locale });
    await shareCsv(`rallyset_${range.from}_${range.to}.csv`, csv);
  });
}
