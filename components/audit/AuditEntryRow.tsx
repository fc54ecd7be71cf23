import Banknote from 'lucide-react-native/icons/banknote';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { AuditEntry } from '@/domain/audit/schemas';
import { toLocalDate } from '@/domain/core/time';
import { useClub } from '@/hooks/business/useClub';
import { useFormatter } from '@/hooks/core/useFormatter';

const CATEGORY_TILES = {
  money: { icon: Banknote, tone: 'success' },
  credits: { icon: Ticket, tone: 'warning' },
  roles: { icon: ShieldCheck, tone: 'brand' },
  attendance: { icon: UserCheck, tone: 'neutral' },
} as const;

export function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { timeZone } = useClub().business;

  return (
    <Row
      title={entry.subjectName || t('common.deletedUser')}
      subtitle={t(`auditActions.${entry.action}`, entry.params)}
      leading={<IconTile {...CATEGORY_TILES[entry.category]} />}>
      <Text variant="caption" color="muted" className="shrink">
        {t('audit.byline', {
          name: entry.actorName || t('common.deletedUser'),
          date: formatDate(toLocalDate(entry.createdAt, timeZone)),
          time: formatTime(entry.createdAt, timeZone),
        })}
      </Text>
    </Row>
  );
}
