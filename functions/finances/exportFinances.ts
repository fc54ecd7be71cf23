import { businessCollection } from '@/domain/business/schemas';
import { Refusal } from '@/domain/core/refusal';
import { exportFinancesContract } from '@/domain/finances/contracts';
import { paymentCollection, type Payment } from '@/domain/payments/schemas';
import { iteratePages } from '@/functions/core/batches';
import { defineCallable } from '@/functions/core/callable';
import { getCollection, getDocument } from '@/functions/core/documents';
import { formatPaymentsCsv } from './formatPaymentsCsv';

const PAGE_SIZE = 2000;

/** Keeps the response under the 32 MB that a function can return. */
const MAX_ROW_COUNT = 100_000;

export const exportFinances = defineCallable(
  exportFinancesContract,
  async ({ businessId, range, locale }, { db }) => {
    const { timeZone } = await getDocument(db, businessCollection, businessId);
    const query = getCollection(db, paymentCollection)
      .where('businessId', '==', businessId)
      .where('date', '>=', range.from)
      .where('date', '<=', range.to)
      .orderBy('date', 'desc')
      .orderBy('createdAt', 'desc');

    const payments: Payment[] = [];
    for await (const page of iteratePages(query, PAGE_SIZE)) {
      payments.push(...page.map((snapshot) => snapshot.data()));
      if (payments.length > MAX_ROW_COUNT) {
        throw new Refusal('limit_reached', { limit: MAX_ROW_COUNT });
      }
    }
    return { csv: formatPaymentsCsv(payments.reverse(), locale, timeZone) };
  }
);
