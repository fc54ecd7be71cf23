import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { Session } from '@/domain/catalogue/schemas';
import { getEarliestOverlappingStart, listInstructorOverlaps } from '@/domain/catalogue/sessions';
import { toLocalDate } from '@/domain/core/time';
import { getEnclosingSpan } from '@/domain/core/timeSpan';
import { useClub } from '@/hooks/business/useClub';
import { useSessions } from '@/hooks/catalogue/useSessions';

interface InstructorOverlapWarningProps {
  instructorId: string;
  /** Must not be empty. */
  plannedSessions: Session[];
}

/** An overlap does not block saving, since one instructor may supervise two groups. */
export function InstructorOverlapWarning({
  instructorId,
  plannedSessions,
}: InstructorOverlapWarningProps): ReactNode {
  const { t } = useTranslation();
  const { business } = useClub();
  const { timeZone } = business;
  const span = getEnclosingSpan(plannedSessions);
  const range = {
    from: toLocalDate(getEarliestOverlappingStart(span), timeZone),
    to: toLocalDate(span.endsAt, timeZone),
  };
  const { data: sessions = [] } = useSessions(business, range, instructorId);
  const overlaps = listInstructorOverlaps(sessions, plannedSessions);
  const [firstOverlap] = overlaps;
  if (!firstOverlap) return null;

  const { instructorName, name, startsAt } = firstOverlap;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={t('catalogue.editor.overlap', {
        count: overlaps.length,
        instructorName,
        name,
        startsAt,
        timeZone,
      })}
    />
  );
}
