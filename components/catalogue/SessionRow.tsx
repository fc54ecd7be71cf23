import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import type { Session } from '@/domain/catalogue/schemas';
import { isRental, needsSubstitute } from '@/domain/catalogue/sessions';
import { toLocalDate } from '@/domain/core/time';
import { useFormatter } from '@/hooks/core/useFormatter';
import { SessionTime } from './SessionTime';

interface SessionRowProps {
  session: Session;
  timeZone: string;
  /** For a list that spans several days. */
  hasDate?: boolean;
  onPress?: () => void;
}

function OccupancyPill({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { bookedCount, capacity } = session;
  if (session.status === 'cancelled') return <Pill label={t('catalogue.session.cancelled')} />;
  if (isRental(session)) {
    return bookedCount > 0 && <Pill label={t('catalogue.session.rented')} tone="success" />;
  }
  return (
    <Pill
      icon={Users}
      label={`${bookedCount}/${capacity}`}
      tone={bookedCount >= capacity ? 'brand' : 'neutral'}
    />
  );
}

/** A session as staff see it: time, name, instructor and occupancy. */
export function SessionRow({
  session,
  timeZone,
  hasDate = false,
  onPress,
}: SessionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isUnstaffed = needsSubstitute(session);
  const details = [
    hasDate && formatDate(toLocalDate(session.startsAt, timeZone), 'weekdayDayMonth'),
    !isUnstaffed && session.instructorName,
    session.waitlistCount > 0 && t('catalogue.session.waiting', { count: session.waitlistCount }),
  ];

  return (
    <Row
      title={session.name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<SessionTime span={session} timeZone={timeZone} />}
      trailing={<OccupancyPill session={session} />}
      onPress={onPress}>
      {isUnstaffed && (
        <Pill icon={TriangleAlert} tone="warning" label={t('catalogue.session.needsSubstitute')} />
      )}
    </Row>
  );
}
