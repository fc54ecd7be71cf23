import { addToDate, getCalendarRange, type DateRange } from '@/domain/core/time';
import { sumRevenue } from '@/domain/finances/revenue';
import type { RevenueTotal } from '@/domain/finances/schemas';

const CHART_MONTH_OFFSETS = [-5, -4, -3, -2, -1, 0] as const;

export interface RevenueTrend {
  netCents: number;
  lastMonthNetCents: number;
  /** The net revenue of last month up to today's day of the month. */
  comparisonNetCents: number;
  /** The relative change from `comparisonNetCents`. Null when that is not positive. */
  changeRatio: number | null;
  months: { startDate: string; netCents: number }[];
}

function getMonthStart(today: string, monthOffset: number): string {
  return getCalendarRange(addToDate(today, { months: monthOffset }), 'month').from;
}

export function getChartRange(today: string): DateRange {
  return { from: getMonthStart(today, CHART_MONTH_OFFSETS[0]), to: today };
}

/** A partial month is compared with the same days of last month, not with all of it. */
export function getComparisonRange(today: string): DateRange {
  return { from: getMonthStart(today, -1), to: addToDate(today, { months: -1 }) };
}

export function buildRevenueTrend(
  today: string,
  monthTotals: RevenueTotal[],
  comparisonTotals: RevenueTotal[]
): RevenueTrend {
  function getMonth(monthOffset: number): RevenueTrend['months'][number] {
    const startDate = getMonthStart(today, monthOffset);
    const totals = monthTotals.filter((total) => total.startDate === startDate);
    return { startDate, netCents: sumRevenue(totals).netCents };
  }

  const { netCents } = getMonth(0);
  const comparisonNetCents = sumRevenue(comparisonTotals).netCents;
  return {
    netCents,
    lastMonthNetCents: getMonth(-1).netCents,
    comparisonNetCents,
    changeRatio: comparisonNetCents > 0 ? netCents / comparisonNetCents - 1 : null,
    months: CHART_MONTH_OFFSETS.map(getMonth),
  };
}
