import type { OpeningSpan } from '@/domain/business/schemas';
import { i18n } from '@/locales/i18n';

function describeSpan({ opensAt, closesAt }: OpeningSpan): string {
  const isAllDay = opensAt === '00:00' && closesAt === '00:00';
  return isAllDay ? i18n.t('business.hours.allDay') : `${opensAt} – ${closesAt}`;
}

/** Describes the spans of one weekday, one on each line. */
export function describeHours(spans: OpeningSpan[]): string {
  return spans.length === 0 ? i18n.t('business.hours.closed') : spans.map(describeSpan).join('\n');
}
