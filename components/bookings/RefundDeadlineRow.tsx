import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/DetailRow';
import { getRefundDeadline } from '@/domain/bookings/refunds';

interface RefundDeadlineRowProps {
  startsAt: number;
  timeZone: string;
  now: number;
  wasMoved?: boolean;
}

export function RefundDeadlineRow({
  startsAt,
  timeZone,
  now,
  wasMoved = false,
}: RefundDeadlineRowProps): ReactNode {
  const { t } = useTranslation();
  const deadline = wasMoved ? startsAt : getRefundDeadline(startsAt);
  const hasPassed = now >= deadline;
  return (
    <DetailRow
      label={t('bookings.deadline.label')}
      value={t(`bookings.deadline.${hasPassed ? 'passed' : 'open'}`, { deadline, timeZone })}
      color={hasPassed ? 'warning' : 'ink'}
    />
  );
}
