import CalendarOff from 'lucide-react-native/icons/calendar-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ImpactSheet } from '@/components/catalogue/ImpactSheet';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import { setClosedDatesContract } from '@/domain/business/contracts';
import { isOpenAt } from '@/domain/business/openingHours';
import type { Business } from '@/domain/business/schemas';
import { cancelSessionBatchContract } from '@/domain/catalogue/contracts';
import { isActiveSession } from '@/domain/catalogue/sessions';
import type { DateRange } from '@/domain/core/time';
import { useSessions } from '@/hooks/catalogue/useSessions';
import { useCallable } from '@/hooks/core/useAction';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useNow } from '@/hooks/core/useNow';

interface ClosureRowProps {
  business: Business;
  range: DateRange;
}

/** Offers to cancel the sessions that were scheduled before the dates were closed. */
function RemainingSessions({ business, range }: ClosureRowProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { data: sessions = [], error, reload } = useSessions(business, range);
  const cancellation = useCallable(cancelSessionBatchContract);
  const [reviewedIds, setReviewedIds] = useState<string[] | null>(null);
  const remainingIds = sessions
    .filter(isActiveSession)
    .filter(({ startsAt }) => startsAt > now && !isOpenAt(business, startsAt))
    .map(({ id }) => id);

  async function cancelSessions(sessionIds: string[]): Promise<void> {
    const outcome = await cancellation.run({ businessId: business.id, sessionIds });
    if (!outcome.ok) return;
    setReviewedIds(null);
    showToast(t('catalogue.impact.cancel.done', { count: sessionIds.length }));
  }

  return (
    <>
      <ErrorBanner error={error} onRetry={reload} />
      {remainingIds.length > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t('business.closures.remaining', { count: remainingIds.length })}
          action={{
            label: t('business.closures.review'),
            onPress: () => setReviewedIds(remainingIds),
          }}
        />
      )}
      {reviewedIds && (
        <ImpactSheet
          change="cancel"
          sessionIds={reviewedIds}
          action={cancellation}
          onConfirm={() => cancelSessions(reviewedIds)}
          onClose={() => setReviewedIds(null)}
        />
      )}
    </>
  );
}

export function ClosureRow({ business, range }: ClosureRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const reopening = useCallable(setClosedDatesContract);

  async function reopenDates(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('business.closures.reopenTitle', { dates: formatDateRange(range) }),
      message: t('business.closures.reopenMessage'),
      confirmLabel: t('business.closures.reopen'),
    });
    if (!isConfirmed) return;
    const outcome = await reopening.run({ businessId: business.id, range, isClosed: false });
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  return (
    <View className="gap-2">
      <Row
        title={formatDateRange(range)}
        leading={<IconTile icon={CalendarOff} />}
        actions={
          <Button
            variant="plain"
            size="small"
            label={t('business.closures.reopen')}
            isLoading={reopening.isPending}
            onPress={reopenDates}
          />
        }
      />
      <RemainingSessions business={business} range={range} />
    </View>
  );
}
