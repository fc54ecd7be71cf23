import { formatCsv, type CsvCell } from '@/domain/core/csv';
import type { Locale } from '@/domain/core/locale';
import { toLocalTime } from '@/domain/core/time';
import type { Payment } from '@/domain/payments/schemas';
import { i18n } from '@/locales/i18n';

const COLUMNS = [
  'date',
  'time',
  'type',
  'client',
  'description',
  'method',
  'gross',
  'refund',
  'net',
  'settlement',
  'id',
  'originalId',
] as const;

/** Omits declined charges, so that each amount column adds up to the total on the screen. */
export function formatPaymentsCsv(payments: Payment[], locale: Locale, timeZone: string): string {
  const t = i18n.getFixedT(locale);

  function buildRow(payment: Payment): CsvCell[] {
    const refundCents = payment.type === 'refund' ? payment.amountCents : 0;
    const grossCents = payment.amountCents - refundCents;
    const cells = {
      date: payment.date,
      time: toLocalTime(payment.createdAt, timeZone),
      type: t(`payments.types.${payment.type}`),
      client: payment.clientName || t('common.deletedUser'),
      description: payment.description,
      method: t(`common.paymentMethods.${payment.method}`),
      gross: grossCents / 100,
      refund: refundCents / 100,
      net: (grossCents - refundCents) / 100,
      settlement: payment.settlement && t(`payments.settlements.${payment.settlement}`),
      id: payment.id,
      originalId: payment.originalPaymentId,
    };
    return COLUMNS.map((column) => cells[column]);
  }

  return formatCsv(
    COLUMNS.map((column) => t(`finances.csv.${column}`)),
    payments.filter((payment) => payment.status !== 'failed').map(buildRow)
  );
}
