import { useTranslation } from 'react-i18next';
import type { TimeSpan } from '@/domain/core/timeSpan';
import { useFormatter } from '@/hooks/core/useFormatter';

/** Formats a span in club time, and says so when the device's clock shows another time. */
export function useSpanFormatter(): (span: TimeSpan, timeZone: string) => string {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatter();

  return ({ startsAt, endsAt }, timeZone) => {
    const span = `${formatDateTime(startsAt, timeZone)}–${formatTime(endsAt, timeZone)}`;
    const isDeviceTime = formatTime(startsAt) === formatTime(startsAt, timeZone);
    return isDeviceTime ? span : t('bookings.inClubTime', { span });
  };
}
