import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text, type TextColor } from '@/components/ui/Text';
import type { Icon } from '@/components/ui/theme';
import type { Payment } from '@/domain/payments/schemas';
import { useFormatter } from '@/hooks/core/useFormatter';

const TYPE_ICONS: Record<Payment['type'], Icon> = {
  booking: CalendarCheck,
  subscription: Ticket,
  refund: Undo2,
};

const AMOUNT_STYLES: Record<Payment['status'], { sign: string; color: TextColor }> = {
  succeeded: { sign: '+', color: 'success' },
  refunded: { sign: '−', color: 'ink' },
  failed: { sign: '', color: 'muted' },
};

export function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDate } = useFormatter();
  const { type, status, settlement, clientId } = payment;
  const { sign, color } = AMOUNT_STYLES[status];

  function renderStatus(): ReactNode {
    if (status === 'failed') return <Pill label={t('payments.declined')} tone="brand" />;
    if (!settlement) return null;
    const tone = settlement === 'settled' ? 'neutral' : 'warning';
    return <Pill label={t(`payments.settlements.${settlement}`)} tone={tone} />;
  }

  return (
    <Row
      title={payment.clientName || t('common.deletedUser')}
      subtitle={`${payment.description} · ${t(`common.paymentMethods.${payment.method}`)}`}
      leading={<IconTile icon={TYPE_ICONS[type]} tone="neutral" />}
      trailing={
        <View className="items-end">
          <Text variant="strong" color={color}>
            {sign + formatMoney(payment.amountCents)}
          </Text>
          <Text variant="caption" color="muted">
            {formatDate(payment.date, 'dayMonth')}
          </Text>
        </View>
      }
      onPress={() => navigation.navigate('ClientDetail', { clientId })}>
      {renderStatus()}
    </Row>
  );
}
