import { sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { DividedList } from '@/components/ui/DividedList';
import { LoadableView } from '@/components/ui/LoadableView';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getSessionImpactContract, type AffectedBooking } from '@/domain/bookings/contracts';
import type { RefundKind } from '@/domain/bookings/refunds';
import { useClub } from '@/hooks/business/useClub';
import { useCallableQuery } from '@/hooks/core/useFetchedData';
import { useFormatter } from '@/hooks/core/useFormatter';

/** A third row would push the confirm button off a small phone. */
const INITIAL_ROW_COUNT = 2;
const PAGE_SIZE = 30;

interface SessionImpactProps {
  sessionIds: string[];
  change: 'cancel' | 'move';
}

function sumRefunds(bookings: AffectedBooking[], kind: RefundKind): number {
  return sumBy(bookings, ({ refundKind, priceCents }) => (refundKind === kind ? priceCents : 0));
}

function RefundTotals({ bookings }: { bookings: AffectedBooking[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const cardCents = sumRefunds(bookings, 'card');
  const deskCents = sumRefunds(bookings, 'desk');
  const creditCount = bookings.filter(({ refundKind }) => refundKind === 'credit').length;
  if (cardCents + deskCents + creditCount === 0) return null;

  return (
    <DividedList>
      {cardCents > 0 && (
        <DetailRow label={t('bookings.impact.cardRefunds')} value={formatMoney(cardCents)} />
      )}
      {deskCents > 0 && (
        <DetailRow label={t('bookings.impact.deskRefunds')} value={formatMoney(deskCents)} />
      )}
      {creditCount > 0 && (
        <DetailRow label={t('bookings.impact.credits')} value={formatNumber(creditCount)} />
      )}
    </DividedList>
  );
}

function AffectedBookings({
  bookings,
  sessionIds,
  change,
}: SessionImpactProps & { bookings: AffectedBooking[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatter();
  const { timeZone } = useClub().business;
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // Staff must contact clients without an account themselves, so those come first.
  const visibleBookings = sortBy(bookings, ['hasAccount']).slice(0, rowCount);

  function renderRefund({ refundKind, priceCents }: AffectedBooking): ReactNode {
    if (change !== 'cancel' || refundKind === 'none') return null;
    const refund =
      refundKind === 'credit' ? t('bookings.payments.credit') : formatMoney(priceCents);
    return <Text variant="labelStrong">{refund}</Text>;
  }

  return (
    <View className="gap-2">
      {visibleBookings.map((booking) => (
        <Row
          key={booking.id}
          title={booking.clientName || t('common.deletedUser')}
          subtitle={sessionIds.length > 1 ? formatDateTime(booking.startsAt, timeZone) : null}
          trailing={renderRefund(booking)}>
          {!booking.hasAccount && <Pill tone="warning" label={t('bookings.impact.noAccount')} />}
        </Row>
      ))}
      {bookings.length > rowCount && (
        <Button
          variant="plain"
          size="small"
          label={t('bookings.impact.showMore', { count: bookings.length - rowCount })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

/** Shows staff who is affected by cancelling or moving sessions, and what will be refunded. */
export function SessionImpact({ sessionIds, change }: SessionImpactProps): ReactNode {
  const { t } = useTranslation();
  const businessId = useClub().business.id;
  const impact = useCallableQuery(getSessionImpactContract, { businessId, sessionIds });

  return (
    <LoadableView source={impact}>
      {({ bookings, waitlistCount }) => {
        const sentences = [
          bookings.length === 0
            ? t('bookings.impact.none')
            : t(`bookings.impact.${change}`, { count: bookings.length }),
          waitlistCount > 0 && t('bookings.impact.waitlist', { count: waitlistCount }),
        ];
        return (
          <View className="gap-2">
            <Banner
              tone={bookings.length === 0 ? 'neutral' : 'warning'}
              message={sentences.filter(Boolean).join(' ')}
            />
            {change === 'cancel' && <RefundTotals bookings={bookings} />}
            <AffectedBookings bookings={bookings} sessionIds={sessionIds} change={change} />
          </View>
        );
      }}
    </LoadableView>
  );
}
