import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import { isOpenAt, type OpeningCalendar } from '@/domain/business/openingHours';

export function OpenStatusPill({
  calendar,
  now,
}: {
  calendar: OpeningCalendar;
  now: number;
}): ReactNode {
  const { t } = useTranslation();
  return isOpenAt(calendar, now) ? (
    <Pill tone="success" label={t('explore.openNow')} />
  ) : (
    <Pill label={t('explore.closedNow')} />
  );
}
