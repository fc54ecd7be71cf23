import { z } from 'zod';
import { defineContract } from '@/domain/core/contract';
import { idSchema, localDateSchema } from '@/domain/core/fields';
import { LOCALES } from '@/domain/core/locale';
import { isValidRange, type DateRange } from '@/domain/core/time';

export const MAX_REPORT_DAYS = 366;

export function isReportRange(range: DateRange): boolean {
  return isValidRange(range, MAX_REPORT_DAYS);
}

export const exportFinancesContract = defineContract({
  name: 'exportFinances',
  access: 'owner',
  input: z.object({
    businessId: idSchema,
    range: z.object({ from: localDateSchema, to: localDateSchema }).refine(isReportRange),
    locale: z.enum(LOCALES),
  }),
  output: z.object({ csv: z.string() }),
});
