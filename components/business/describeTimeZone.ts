import { formatTimeZone } from '@/domain/business/timeZones';
import { i18n } from '@/locales/i18n';

/** Only the suggested zones are translated. The others use their English IANA name. */
export function describeTimeZone(timeZone: string): string {
  const names: Record<string, string> = i18n.t('business.timeZone.names', { returnObjects: true });
  return names[timeZone] ?? formatTimeZone(timeZone);
}
