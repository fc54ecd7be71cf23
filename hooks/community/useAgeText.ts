import { useTranslation } from 'react-i18next';
import { DAY_MS, DEVICE_TIME_ZONE, HOUR_MS, MINUTE_MS, toLocalDate } from '@/domain/core/time';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useNow } from '@/hooks/core/useNow';

/** Describes the time since `timestamp`, or its date after a week. */
export function useAgeText(timestamp: number): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const ageMs = useNow() - timestamp;
  if (ageMs < MINUTE_MS) return t('community.age.now');
  if (ageMs < HOUR_MS) return t('community.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('community.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  if (ageMs < 7 * DAY_MS) return t('community.age.days', { count: Math.floor(ageMs / DAY_MS) });
  return formatDate(toLocalDate(timestamp, DEVICE_TIME_ZONE));
}
