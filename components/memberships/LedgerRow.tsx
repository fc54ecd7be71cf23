import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Import from 'lucide-react-native/icons/import';
import Repeat from 'lucide-react-native/icons/repeat';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Icon } from '@/components/ui/theme';
import { toLocalDate } from '@/domain/core/time';
import type { LedgerEntry } from '@/domain/memberships/schemas';
import { useFormatter } from '@/hooks/core/useFormatter';

const KIND_ICONS: Record<LedgerEntry['kind'], Icon> = {
  purchase: Ticket,
  import: Import,
  renewal: Repeat,
  booking: CalendarCheck,
  return: Undo2,
  adjustment: SlidersHorizontal,
  expiry: Hourglass,
};

function CreditMovement({ delta, balance }: Pick<LedgerEntry, 'delta' | 'balance'>): ReactNode {
  const { t } = useTranslation();
  if (balance === null) return null;
  return (
    <View className="items-end">
      <Text variant="strong" color={delta > 0 ? 'success' : 'ink'}>
        {`${delta > 0 ? '+' : '−'}${Math.abs(delta)}`}
      </Text>
      <Text variant="caption" color="muted">
        {t('memberships.ledger.balance', { balance })}
      </Text>
    </View>
  );
}

export function LedgerRow({
  entry,
  timeZone,
}: {
  entry: LedgerEntry;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatter();
  const { kind, booking, reason, delta, balance } = entry;

  return (
    <Row
      title={t(`memberships.ledger.kinds.${kind}`)}
      subtitle={
        booking ? `${booking.sessionName} · ${formatDateTime(booking.startsAt, timeZone)}` : reason
      }
      leading={<IconTile icon={KIND_ICONS[kind]} tone={delta > 0 ? 'success' : 'neutral'} />}
      trailing={<CreditMovement delta={delta} balance={balance} />}>
      <Text variant="caption" color="muted">
        {formatDate(toLocalDate(entry.createdAt, timeZone))}
      </Text>
    </Row>
  );
}
