import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { cancelSessionContract } from '@/domain/bookings/contracts';
import { cancelSeriesContract, type EditScope } from '@/domain/catalogue/contracts';
import type { Session } from '@/domain/catalogue/schemas';
import { useCallable } from '@/hooks/core/useAction';
import { ImpactSheet } from './ImpactSheet';

interface CancelSessionButtonProps {
  session: Session;
  scope: EditScope;
  /** Every session in `scope`. */
  sessionIds: string[];
  onCancelled(message: string): void;
}

export function CancelSessionButton({
  session,
  scope,
  sessionIds,
  onCancelled,
}: CancelSessionButtonProps): ReactNode {
  const { t } = useTranslation();
  const cancellation = useCallable(
    scope === 'single' ? cancelSessionContract : cancelSeriesContract
  );
  // A copy, since `sessionIds` shrinks while the sessions are being cancelled.
  const [reviewedIds, setReviewedIds] = useState<string[] | null>(null);

  async function cancelSessions(count: number): Promise<void> {
    const outcome = await cancellation.run({
      businessId: session.businessId,
      sessionId: session.id,
    });
    if (!outcome.ok) return;
    setReviewedIds(null);
    onCancelled(t('catalogue.impact.cancel.done', { count }));
  }

  return (
    <>
      <Button
        variant="plain"
        icon={CalendarX}
        label={t(`catalogue.editor.cancel.${scope}`)}
        onPress={() => setReviewedIds(sessionIds)}
      />
      {reviewedIds && (
        <ImpactSheet
          change="cancel"
          sessionIds={reviewedIds}
          message={scope === 'following' ? t('catalogue.impact.cancel.seriesMessage') : undefined}
          action={cancellation}
          onConfirm={() => cancelSessions(reviewedIds.length)}
          onClose={() => setReviewedIds(null)}
        />
      )}
    </>
  );
}
