import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { showErrorToast } from '@/components/ui/Toast';
import { countAvailableSeats } from '@/domain/bookings/seats';
import { markRemainingNoShowsContract } from '@/domain/desk/contracts';
import { useHasRole } from '@/hooks/business/useClub';
import { useCallable } from '@/hooks/core/useAction';
import type { Roster } from '@/hooks/desk/useRoster';

/** The roster's main action: add a client until the session ends, then mark the no-shows. */
export function RosterFooter({
  roster: { session, bookings },
  now,
}: {
  roster: Roster;
  now: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useHasRole('manager');
  const markNoShows = useCallable(markRemainingNoShowsContract);
  const count = bookings.filter(({ status }) => status === 'confirmed').length;

  async function confirmNoShows(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('desk.roster.noShowsTitle', { count }),
      message: t('desk.roster.noShowsMessage'),
      confirmLabel: t('desk.roster.noShowsConfirm'),
    });
    if (!isConfirmed) return;
    const outcome = await markNoShows.run({
      businessId: session.businessId,
      sessionId: session.id,
    });
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  if (session.status === 'cancelled') return null;
  if (now >= session.endsAt) {
    return (
      count > 0 && (
        <Button
          label={t('desk.roster.markRest')}
          isLoading={markNoShows.isPending}
          onPress={confirmNoShows}
        />
      )
    );
  }
  const canAddClient = isManager && countAvailableSeats(session) > 0;
  return (
    canAddClient && (
      <Button
        icon={UserPlus}
        label={t('desk.roster.addClient')}
        onPress={() => navigation.navigate('WalkIn', { sessionId: session.id })}
      />
    )
  );
}
